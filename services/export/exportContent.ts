import { countBy, deburr, difference } from 'es-toolkit';

import { listUsableSets } from '@/services/fit/computeFit';
import {
  countSuppliedCaps,
  listMissingPositions,
  listNeighbours,
  listStandIns,
  listSupplyingSets,
} from '@/services/fit/fitCounts';
import { formatNeighbour, formatStandIn } from '@/services/text/fitText';
import { formatCount, formatMillimetres, joinDetails } from '@/services/text/format';
import { formatKeySpec, formatLayout, formatLegend } from '@/services/text/keyText';
import { PROFILE_NAMES, STEM_NAMES } from '@/services/text/names';
import type { Fit } from '@/types/fit';

export interface ExportSection {
  title: string;
  lines: string[];
  /** True for the list that a seller acts on. */
  isOrder?: boolean;
  footnote?: string;
}

export interface ExportContent {
  title: string;
  subtitle: string;
  sections: ExportSection[];
}

function buildOrderSection({ keyboard: { profile, stem }, results }: Fit): ExportSection {
  const countsByKey = countBy(
    listMissingPositions(results),
    (position) => `${formatLegend(position.label)}, ${formatKeySpec(position, profile)}`,
  );
  return {
    title: `Missing: to order in ${PROFILE_NAMES[profile]}, with ${STEM_NAMES[stem]} stems`,
    lines: Object.entries(countsByKey).map(([description, count]) => `${count} × ${description}`),
    isOrder: true,
  };
}

function buildSetsSection(fit: Fit): ExportSection {
  const supplyingSets = listSupplyingSets(fit);
  const idleSets = difference(listUsableSets(fit.keyboard, fit.sets), supplyingSets);
  const lines = supplyingSets.map(
    (set) =>
      `${set.name} (${PROFILE_NAMES[set.profile]}): ${formatCount(countSuppliedCaps(fit, set.id), 'cap')}`,
  );
  return {
    title: 'Sets',
    lines: lines.length > 0 ? lines : ['No set supplies a cap'],
    footnote:
      idleSets.length > 0
        ? `On but unused: ${idleSets.map(({ name }) => name).join(', ')}`
        : undefined,
  };
}

export function buildExportContent(fit: Fit): ExportContent {
  const { keyboard, results, slackMm } = fit;
  const sections = [
    buildOrderSection(fit),
    { title: 'Neighbours', lines: listNeighbours(results).map(formatNeighbour) },
    { title: 'Stand-ins', lines: listStandIns(results).map(formatStandIn) },
    buildSetsSection(fit),
  ];
  return {
    title: keyboard.name,
    subtitle: joinDetails([
      formatLayout(keyboard),
      `${STEM_NAMES[keyboard.stem]} stems`,
      PROFILE_NAMES[keyboard.profile],
      `slack ±${formatMillimetres(slackMm)}`,
    ]),
    sections: sections.filter(({ lines }) => lines.length > 0),
  };
}

/** Keeps only ASCII letters and digits, which every file system and URI accepts. */
export function formatExportFileName(keyboardName: string): string {
  const words = deburr(keyboardName)
    .toLowerCase()
    .match(/[a-z0-9]+/g) ?? ['fit'];
  return `capwright-${words.join('-')}.png`;
}
