import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { DEFAULT_VIEWPORT, panViewport, zoomViewport } from '@/services/plate/viewport';
import type { Point } from '@/types/geometry';
import type { PlateDrawing } from '@/types/plate';

import { MIN_ASPECT_RATIO, PlateFrame } from './PlateFrame';
import { ZoomableKeys, type ZoomableKeysProps } from './ZoomableKeys';

const BUTTON_ZOOM = 2.2;

interface LivePlateProps extends Pick<
  ZoomableKeysProps,
  'drawing' | 'label' | 'animatesChanges' | 'onPressKey'
> {
  /** Keeps the height constant, so that controls below do not move when the board changes. */
  hasFixedHeight?: boolean;
  /** Shown below the plate, beside the zoom button. */
  children: ReactNode;
}

/** The selected key, else the first key with a mark, else the centre. */
function getZoomFocus({ keys, bounds }: PlateDrawing): Point {
  const key = keys.find(({ isSelected }) => isSelected) ?? keys.find(({ mark }) => mark);
  if (!key) return { x: bounds.width / 2, y: bounds.height / 2 };
  return { x: key.x + key.widthU / 2 - bounds.x, y: key.y + 0.5 - bounds.y };
}

export function LivePlate({
  hasFixedHeight,
  children,
  ...keysProps
}: LivePlateProps): ReactElement {
  const { drawing } = keysProps;
  const { bounds } = drawing;
  const [requestedViewport, setViewport] = useState(DEFAULT_VIEWPORT);
  // Clamped again here because the board can shrink while it is zoomed.
  const viewport = useMemo(
    () => panViewport(requestedViewport, { x: 0, y: 0 }, bounds),
    [requestedViewport, bounds],
  );
  const isZoomed = viewport.zoom > 1;

  function toggleZoom(): void {
    setViewport(
      isZoomed
        ? DEFAULT_VIEWPORT
        : zoomViewport(viewport, BUTTON_ZOOM, getZoomFocus(drawing), bounds),
    );
  }

  return (
    <Column>
      <PlateFrame drawing={drawing} aspectRatio={hasFixedHeight ? MIN_ASPECT_RATIO : undefined}>
        {(unitSize) => (
          <ZoomableKeys
            {...keysProps}
            unitSize={unitSize}
            viewport={viewport}
            onViewportChange={setViewport}
          />
        )}
      </PlateFrame>
      <Row style={styles.toolbar}>
        <Column fill>{children}</Column>
        <IconButton
          icon={isZoomed ? 'zoom-out' : 'zoom-in'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          color="mutedText"
          onPress={toggleZoom}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ toolbar: { marginRight: -10 } });
