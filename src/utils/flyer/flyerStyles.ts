import { fixedColors, lightColors as colors } from '@core/tokens';

import {
  calculateFontSizes,
  CONTENT_HEIGHT_FRACTION,
  type Flyer,
  PAGE_MARGIN,
  PAPER_SIZES,
} from './flyerOptions';

/** Returns the flyer's CSS. It uses system fonts and no filled backgrounds, to print everywhere on little ink. */
export function buildFlyerCss({ quiz, paperName }: Flyer): string {
  const { width, height } = PAPER_SIZES[paperName];
  const fontSizes = calculateFontSizes(quiz);
  return `
    @page { size: ${width}pt ${height}pt; margin: 0; }
    * { box-sizing: border-box; margin: 0; }
    body {
      padding: ${PAGE_MARGIN}pt ${PAGE_MARGIN}pt 0; background: ${fixedColors.paper}; color: ${colors.text};
      font: 12pt/1.25 Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif;
      overflow-wrap: anywhere; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact;
    }
    main { height: ${height * CONTENT_HEIGHT_FRACTION}pt; overflow: hidden; }
    svg { display: block; }
    .secondary { color: ${colors.textSecondary}; }
    .brand { flex: none; display: flex; align-items: center; gap: 0.5em; font-weight: 700; }
    .brand svg { width: 1.7em; }
    .code { font-weight: 700; letter-spacing: 0.1em; white-space: nowrap; }

    .poster { display: flex; flex-direction: column; gap: 10pt; text-align: center; }
    .poster header {
      display: flex; align-items: center; justify-content: space-between; gap: 24pt; margin-bottom: 8pt;
      padding-bottom: 12pt; border-bottom: 2pt solid ${colors.primary}; font-weight: 600; text-align: right;
    }
    .poster .brand { font-size: 16pt; }
    .poster h1 { font-size: ${fontSizes.posterTitle}pt; line-height: 1.15; }
    .description { font-size: ${fontSizes.description}pt; }
    .facts { display: flex; justify-content: center; gap: 8pt; font-weight: 600; }
    .facts span {
      display: flex; align-items: center; gap: 5pt; padding: 6pt 12pt;
      border: 1pt solid ${colors.inputBorder}; border-radius: 8pt;
    }
    .facts svg { width: 13pt; }
    .poster .qr { position: relative; flex: 1; }
    .poster .qr > svg { position: absolute; width: 100%; height: 100%; }
    .poster .code { font-size: 32pt; }
    .steps {
      display: flex; justify-content: space-between; padding-top: 12pt; border-top: 1pt solid ${colors.border};
      font-weight: 600; text-align: left; white-space: pre;
    }
    .steps p { display: flex; align-items: center; gap: 8pt; }
    .steps b {
      width: 26pt; border: 1pt solid; border-radius: 50%; color: ${colors.primary};
      line-height: 24pt; text-align: center;
    }

    .handouts {
      display: grid; grid-template: repeat(4, minmax(0, 1fr)) / repeat(2, minmax(0, 1fr));
      border: dashed ${colors.textMuted}; border-width: 0.75pt 0 0 0.75pt; font-size: 8pt;
    }
    .handouts section {
      display: flex; align-items: center; gap: 2pt; padding: 6pt 8pt 6pt 4pt;
      border: dashed ${colors.textMuted}; border-width: 0 0.75pt 0.75pt 0;
    }
    .handouts section > svg { flex: none; width: 112pt; }
    .handouts section > div { display: grid; gap: 5pt; }
    .handouts h1 { font-size: ${fontSizes.handoutTitle}pt; text-wrap: balance; }
    .handouts .code { font-size: 13pt; }`;
}
