import { minBy, sortBy } from 'es-toolkit';

import { countCaps } from '@/services/catalog/caps';
import { KITS } from '@/services/catalog/kits';
import { getLegendKey } from '@/services/catalog/legends';
import { convertToTenths, getProfileRow } from '@/services/catalog/profiles';
import { formatHeightOffset } from '@/services/text/fitText';
import { formatMillimetres, formatWidth } from '@/services/text/format';
import { formatRow } from '@/services/text/keyText';
import { KIT_NAMES, PROFILE_NAMES, ROW_NAMES, STEM_NAMES } from '@/services/text/names';
import type { CapSpec, KitType } from '@/types/catalog';
import type { Fit, FreeFix } from '@/types/fit';
import type { Position } from '@/types/keyboard';

import { getCapIndex, getWidthKey } from './capIndex';
import { createFitTarget, listUsableSets } from './computeFit';
import { isShapeCompatible, matchClasses } from './matchRules';

function formatCapKind({ widthU, shape }: Position): string {
  if (shape === 'ISO_ENTER') return 'ISO Enter cap';
  if (shape === 'TALL') return 'tall cap';
  return `${formatWidth(widthU)} ${shape === 'BAR' ? 'bar' : 'cap'}`;
}

/** Explains why `position` is MISSING in `fit`. */
export function describeMissingReason(fit: Fit, position: Position): string {
  const { keyboard } = fit;
  const usableSets = listUsableSets(keyboard, fit.sets);
  if (usableSets.length === 0) return `No ${STEM_NAMES[keyboard.stem]} set is switched on`;

  const capKind = `${formatCapKind(position)} for the ${formatRow(position.row)}`;
  const targetTenths = convertToTenths(getProfileRow(keyboard.profile, position.row).heightMm);
  const candidates = usableSets
    .filter((set) =>
      getCapIndex(set.caps)
        .get(getWidthKey(position.widthU))
        ?.some(
          ({ row, shape }) => row === position.row && isShapeCompatible(shape, position.shape),
        ),
    )
    .map(({ profile }) => ({
      profile,
      offsetTenths: convertToTenths(getProfileRow(profile, position.row).heightMm) - targetTenths,
    }));
  const nearest = minBy(candidates, ({ offsetTenths }) => Math.abs(offsetTenths));
  if (!nearest) return `No ${capKind}`;

  const { profile, offsetTenths } = nearest;
  const target = createFitTarget(keyboard, fit.slackMm);
  if (matchClasses({ ...position, profile }, position, target)) {
    return `Every ${capKind} is on another key`;
  }
  return `Your ${PROFILE_NAMES[profile]} ${capKind} is ${formatHeightOffset(offsetTenths / 10)}`;
}

function hasKeySize(cap: CapSpec, position: Position): boolean {
  return (
    getWidthKey(cap.widthU) === getWidthKey(position.widthU) &&
    isShapeCompatible(cap.shape, position.shape)
  );
}

/** The smallest kit with a cap for `position`, preferring one that has the key's legend. */
function findKitForKey(fit: Fit, position: Position): KitType | undefined {
  const target = createFitTarget(fit.keyboard, fit.slackMm);
  const options = KITS.flatMap(({ kitType, caps }) =>
    caps
      .filter((cap) => hasKeySize(cap, position))
      .flatMap((cap) => {
        const match = matchClasses({ ...cap, profile: target.profile }, position, target);
        const isStandIn = getLegendKey(cap.legend) !== getLegendKey(position.label);
        if (!match || (isStandIn && match.standInState === 'MISSING')) return [];
        return {
          kitType,
          isStandIn,
          isNeighbour: match.state === 'NEIGHBOUR',
          capCount: countCaps(caps),
        };
      }),
  );
  return sortBy(options, ['isStandIn', 'isNeighbour', 'capCount']).at(0)?.kitType;
}

export function describeKitRemedy(fit: Fit, position: Position): string {
  const kitType = findKitForKey(fit, position);
  if (kitType) return `Comes in the ${KIT_NAMES[kitType]} kit`;

  const isSizeInKits = KITS.some(({ caps }) => caps.some((cap) => hasKeySize(cap, position)));
  const capKind =
    formatCapKind(position) + (isSizeInKits ? ` for the ${formatRow(position.row)}` : '');
  const article = /^[8I]/.test(capKind) ? 'an' : 'a';
  return `No kit has ${article} ${capKind}: keep the board's own`;
}

/** The nearest remedy for a MISSING `position`: one of `freeFixes` if any fills it, else a kit. */
export function describeRemedy(
  fit: Fit,
  position: Position,
  freeFixes: readonly FreeFix[] | undefined,
): string {
  if (!freeFixes) return 'Looking for a remedy…';
  for (const fix of freeFixes) {
    const result = fix.filledResults.find(({ positionId }) => positionId === position.id);
    if (!result) continue;
    if (fix.kind === 'ENABLE_SET') return `Switch on ${fix.set.name} to fill it`;
    return `A ${ROW_NAMES[result.cap.row]}-row spare fits at ${formatMillimetres(fix.slackMm)}`;
  }
  return describeKitRemedy(fit, position);
}
