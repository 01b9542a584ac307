import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useDevice } from '@/stores/deviceContext';
import type { PngFile } from '@/types/device';

import { useDelivery } from './useDelivery';

export function ExportActions({ file }: { file: PngFile | undefined }): ReactElement {
  const device = useDevice();
  const { state, deliverFile } = useDelivery(file);
  const isSaving = state?.status === 'pending' && state.destination === 'photos';
  return (
    <>
      {state?.status === 'saved' && <Notice tone="success" message="Saved to Photos." />}
      {state?.status === 'denied' && (
        <Notice
          tone="error"
          title="Capwright may not add to Photos"
          message="Allow adding photos in Settings. Share works without it."
        >
          <Button variant="secondary" title="Open Settings" onPress={device.openSettings} />
        </Notice>
      )}
      {state?.status === 'failed' && (
        <Notice
          tone="error"
          title="The image couldn’t be written"
          message="Your phone may be short of space."
        >
          <Button
            variant="secondary"
            title="Try again"
            onPress={() => deliverFile(state.destination)}
          />
        </Notice>
      )}
      <Row wrap gap={8}>
        <Button
          grow
          variant="secondary"
          title="Save to Photos"
          icon="download"
          disabled={!file || isSaving}
          onPress={() => deliverFile('photos')}
        />
        <Button
          grow
          title="Share"
          icon="share"
          disabled={!file}
          onPress={() => deliverFile('share')}
        />
      </Row>
    </>
  );
}
