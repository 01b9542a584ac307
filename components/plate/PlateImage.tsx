import type { ReactElement } from 'react';

import { KeysImage } from './KeysImage';
import { PlateFrame, type PlateFrameProps } from './PlateFrame';

interface PlateImageProps extends Omit<PlateFrameProps, 'children'> {
  /** See KeysImage. */
  subject?: string;
}

export function PlateImage({ subject, ...frameProps }: PlateImageProps): ReactElement {
  return (
    <PlateFrame {...frameProps}>
      {(unitSize) => (
        <KeysImage drawing={frameProps.drawing} unitSize={unitSize} subject={subject} />
      )}
    </PlateFrame>
  );
}
