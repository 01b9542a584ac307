import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { createStyleHook, type Theme } from '@/components/theme/theme';
import { useMeasuredWidth } from '@/components/ui/useMeasuredWidth';
import { PLATE_COLOR } from '@/services/plate/plateColors';
import type { PlateDrawing } from '@/types/plate';

/** Keeps a narrow adjusted board from filling the screen. */
export const MIN_ASPECT_RATIO = 2.4;

export interface PlateFrameProps {
  drawing: PlateDrawing;
  /** Fixes the frame's shape; the drawing is then centred in it. */
  aspectRatio?: number;
  children(unitSize: number): ReactNode;
}

export function getPlateStyle({ colors }: Theme): ViewStyle {
  return {
    backgroundColor: PLATE_COLOR,
    borderRadius: 9,
    boxShadow: `0 0 0 1px ${colors.divider}`,
  };
}

/** The graphite plate. It fills its parent's width and gives `children` the scale that fits. */
export function PlateFrame({
  drawing: { bounds },
  aspectRatio = Math.max(bounds.width / bounds.height, MIN_ASPECT_RATIO),
  children,
}: PlateFrameProps): ReactElement {
  const styles = useStyles();
  const [width, handleLayout] = useMeasuredWidth();
  const unitSize = Math.min(width / bounds.width, width / aspectRatio / bounds.height);
  return (
    <View onLayout={handleLayout} style={[styles.plate, { aspectRatio }]}>
      {width > 0 && children(unitSize)}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  plate: {
    ...getPlateStyle(theme),
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));
