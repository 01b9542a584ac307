import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { LivePlate } from '@/components/plate/LivePlate';
import { createStyleHook } from '@/components/theme/theme';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { ACCENT_CAP_COLORS } from '@/services/plate/plateColors';
import { buildPlateDrawing } from '@/services/plate/plateDrawing';
import { createCapKey, createResultKey, dimKey } from '@/services/plate/plateKeys';
import type { Profile } from '@/types/catalog';
import type { Fit, FitResult } from '@/types/fit';
import type { PlateKey } from '@/types/plate';
import type { PullRunStep } from '@/types/pullRun';

interface PullRunPlateProps {
  fit: Fit;
  /** Undefined once every step is done. */
  currentStep: PullRunStep | undefined;
  doneCount: number;
  stepCount: number;
}

/** Fit states apply only to the new caps, so the phases before installing use neutral colours. */
function createStepKey(
  result: FitResult,
  step: PullRunStep | undefined,
  profile: Profile,
): PlateKey {
  if (!step) return createResultKey(result, 'PALETTE');
  const isInstalling = step.tool === 'HAND';
  const key = isInstalling ? createResultKey(result) : createCapKey(result.position, profile);
  if (!step.positionIds.includes(result.positionId)) return dimKey(key);
  return isInstalling ? key : { ...key, ...ACCENT_CAP_COLORS };
}

export function PullRunPlate({
  fit,
  currentStep,
  doneCount,
  stepCount,
}: PullRunPlateProps): ReactElement {
  const styles = useStyles();
  const drawing = useMemo(
    () =>
      buildPlateDrawing(
        fit.results.map((result) => createStepKey(result, currentStep, fit.keyboard.profile)),
      ),
    [fit, currentStep],
  );
  return (
    <LivePlate drawing={drawing} label={`Plate. ${currentStep?.title ?? 'Finished'}`}>
      <Row gap={10}>
        <View
          accessible
          role="progressbar"
          aria-label="Steps done"
          aria-valuemin={0}
          aria-valuemax={stepCount}
          aria-valuenow={doneCount}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${(100 * doneCount) / stepCount}%` }]} />
        </View>
        <Text variant="mono">{`${doneCount} of ${stepCount}`}</Text>
      </Row>
    </LivePlate>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    flex: 1,
    height: 10,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.recess,
    overflow: 'hidden',
  },
  fill: { flex: 1, backgroundColor: colors.accent },
}));
