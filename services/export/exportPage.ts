import type { SkCanvas, SkParagraph } from '@shopify/react-native-skia';

import type { Painter } from '@/services/plate/painter';
import { renderPngBase64 } from '@/services/plate/rendering';
import { drawOutlineShape } from '@/services/plate/shapePainter';
import type { TextRun } from '@/services/plate/textShaper';
import type { Point, Rectangle, Size } from '@/types/geometry';
import type { PlateDrawing } from '@/types/plate';

/** Collects content before any surface exists, so that the image's height can follow from it. */
export interface ExportPage {
  /** Returns the size of the wrapped text. */
  addText(run: TextRun, origin: Point, maxWidth: number): Size;
  addKeys(drawing: PlateDrawing, unitPx: number, origin: Point): void;
  /** Panels are drawn behind all text and keys. */
  addPanel(rectangle: Rectangle, color: string, radius: number): void;
  /** Returns the PNG as base64 and releases the page's resources. */
  renderPng(size: Size, backgroundColor: string): string;
}

type DrawCommand = (canvas: SkCanvas) => void;

export function createExportPage({ skia, shapeText, drawKeys }: Painter): ExportPage {
  const paragraphs: SkParagraph[] = [];
  const panelCommands: DrawCommand[] = [];
  const contentCommands: DrawCommand[] = [];
  return {
    addText(run, { x, y }, maxWidth) {
      const paragraph = shapeText(run, maxWidth);
      paragraphs.push(paragraph);
      contentCommands.push((canvas) => paragraph.paint(canvas, x, y));
      return { width: paragraph.getLongestLine(), height: paragraph.getHeight() };
    },
    addKeys(drawing, unitPx, origin) {
      contentCommands.push((canvas) => drawKeys(canvas, drawing, unitPx, origin));
    },
    addPanel(rectangle, color, radius) {
      panelCommands.push((canvas) =>
        drawOutlineShape(skia, canvas, {
          outline: { rectangle, radius },
          paint: { kind: 'fill', color },
        }),
      );
    },
    renderPng(size, backgroundColor) {
      try {
        return renderPngBase64(skia, size, (canvas) => {
          canvas.clear(skia.Color(backgroundColor));
          for (const draw of [...panelCommands, ...contentCommands]) draw(canvas);
        });
      } finally {
        for (const paragraph of paragraphs) paragraph.dispose();
      }
    },
  };
}
