import { useCallback, type ReactElement } from 'react';
import { Image, View } from 'react-native';

import { withKeyboardFit } from '@/components/fit/withKeyboardFit';
import { useGraphics } from '@/components/plate/graphicsContext';
import { createStyleHook } from '@/components/theme/theme';
import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { buildExportContent, formatExportFileName } from '@/services/export/exportContent';
import { renderExport } from '@/services/export/renderExport';
import { formatPngDataUri } from '@/services/plate/rendering';
import { useBackgroundResult } from '@/stores/useBackgroundResult';
import type { Fit } from '@/types/fit';

import { ExportActions } from './ExportActions';

function describeImage(fit: Fit): string {
  const { title, subtitle, sections } = buildExportContent(fit);
  return [
    'Export preview',
    title,
    subtitle,
    ...sections.flatMap((section) => [section.title, ...section.lines]),
  ].join('. ');
}

function ExportView({ fit }: { fit: Fit }): ReactElement {
  const styles = useStyles();
  const { painter } = useGraphics();
  const createRenderTask = useCallback(
    function* () {
      return renderExport(painter, fit);
    },
    [painter, fit],
  );
  const image = useBackgroundResult(createRenderTask, fit).value;
  const file = image && { name: formatExportFileName(fit.keyboard.name), base64: image.base64 };

  return (
    <Screen
      header={<Header title="Export" subtitle={fit.keyboard.name} />}
      footer={<ExportActions file={file} />}
    >
      <ScrollBody gap={14}>
        <Text color="mutedText">One image that a seller can act on in a chat.</Text>
        {image ? (
          <>
            <View
              accessible
              role="img"
              aria-label={describeImage(fit)}
              style={[styles.frame, { aspectRatio: image.width / image.height }]}
            >
              <Image
                source={{ uri: formatPngDataUri(image.base64) }}
                resizeMethod="resize"
                style={styles.image}
              />
            </View>
            <Text
              variant="mono"
              color="mutedText"
              align="center"
            >{`PNG · ${image.width} × ${image.height} px`}</Text>
          </>
        ) : (
          <LoadingState message="Drawing the image…" />
        )}
      </ScrollBody>
    </Screen>
  );
}

export const ExportScreen = withKeyboardFit(ExportView);

const useStyles = createStyleHook(({ colors }) => ({
  frame: { borderRadius: 6, boxShadow: `0 0 0 1px ${colors.divider}, 0 6px 18px #00000030` },
  image: { flex: 1, borderRadius: 6 },
}));
