import type { Skia, SkParagraph, SkTypefaceFontProvider } from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

export type CanvasFont = 'regular' | 'bold' | 'mono';

export interface TextRun {
  text: string;
  font: CanvasFont;
  fontSize: number;
  color: string;
}

/** Returns a laid-out paragraph, which the caller must dispose. */
export type ShapeText = (run: TextRun, maxWidth: number) => SkParagraph;

/**
 * Uses paragraphs because, unlike drawText, they fall back to the system's fonts for other scripts.
 * `fontProvider` must register a family for each CanvasFont.
 */
export function createTextShaper(skia: SkiaApi, fontProvider: SkTypefaceFontProvider): ShapeText {
  // One builder is reused because the native ParagraphBuilder has no dispose method.
  const builder = skia.ParagraphBuilder.Make({}, fontProvider);
  return ({ text, font, fontSize, color }, maxWidth) => {
    builder.reset();
    builder.pushStyle({ fontFamilies: [font], fontSize, color: skia.Color(color) });
    builder.addText(text);
    const paragraph = builder.build();
    paragraph.layout(maxWidth);
    return paragraph;
  };
}
