/** The logo and the illustrations as SVG markup, for the app, the page, the flyer and the icons. */

const SVG_NAMESPACE = 'xmlns="http://www.w3.org/2000/svg"';

/** Each pair of leaves on the stem: x, y, the angle of the left leaf in degrees, and the scale. */
const LEAF_PAIRS = [
  [40, 168, -144, 1.08],
  [41.4, 147, -141, 1.01],
  [43.9, 127, -137, 0.93],
  [47.5, 108, -133, 0.86],
  [52.3, 90, -128, 0.78],
  [58.2, 74, -123, 0.71],
  [65.3, 58.5, -118, 0.63],
  [73.6, 44.4, -112, 0.56],
  [83, 31.6, -106, 0.48],
];
const LEAF_PAIR_ANGLE = 112;

function drawLeaf(x: number, y: number, angle: number, scale: number): string {
  return `<path d="M0 0Q18-13 42 0Q18 13 0 0" transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})"/>`;
}

/** Returns the fern's elements, in a 120 × 200 box. */
export function drawFern(color: string): string {
  const leaves = LEAF_PAIRS.map(
    ([x, y, angle, scale]) => drawLeaf(x, y, angle, scale) + drawLeaf(x, y, angle + LEAF_PAIR_ANGLE, scale),
  );
  const stem = `<path d="M40 198Q36 70 98 16" fill="none" stroke="${color}" stroke-width="2.5" stroke-linecap="round"/>`;
  return `<g fill="${color}">${stem}${leaves.join('')}${drawLeaf(93.5, 20, -44, 0.41)}</g>`;
}

/** Returns the elements of the logo's letter, in a 96 × 96 box. */
export function drawLogoMark(color: string, backgroundColor: string): string {
  return (
    `<rect x="22" y="21" width="50" height="50" rx="15" fill="none" stroke="${color}" stroke-width="8"/>` +
    `<path d="M35 34h9a15 15 0 0 1 15 15v9h-9a15 15 0 0 1-15-15z" fill="${color}"/>` +
    `<path d="M56 55l21 21" stroke="${color}" stroke-width="8" stroke-linecap="round"/>` +
    `<path d="M43 42l10 10" stroke="${backgroundColor}" stroke-width="2.5" stroke-linecap="round"/>`
  );
}

export function buildSvg(width: number, height: number, elements: string): string {
  return `<svg ${SVG_NAMESPACE} viewBox="0 0 ${width} ${height}">${elements}</svg>`;
}

export function buildFernSvg(color: string): string {
  return buildSvg(120, 200, drawFern(color));
}

export function buildLogoSvg(color: string, backgroundColor: string): string {
  return buildSvg(
    96,
    96,
    `<rect width="96" height="96" rx="22" fill="${backgroundColor}"/>${drawLogoMark(color, backgroundColor)}`,
  );
}

interface IllustrationColors {
  circle: string;
  fern: string;
  card: string;
  line: string;
}

/** Returns a question card between two ferns. The caller overlays an icon tile at (138, 102). */
export function buildIllustrationSvg({ circle, fern, card, line }: IllustrationColors): string {
  return buildSvg(
    220,
    164,
    `<circle cx="108" cy="84" r="76" fill="${circle}"/>` +
      `<g opacity="0.6" transform="translate(50 12) rotate(-20) scale(-0.6 0.6)">${drawFern(fern)}</g>` +
      `<g transform="translate(150 -14) rotate(14) scale(0.66)">${drawFern(fern)}</g>` +
      '<g transform="rotate(4 110 90)">' +
      `<rect x="54" y="48" width="112" height="84" rx="12" fill="${card}" stroke="${line}" stroke-opacity="0.7"/>` +
      `<rect x="69" y="64" width="64" height="9" rx="4.5" fill="${line}"/>` +
      `<rect x="69" y="84" width="80" height="8" rx="4" fill="${line}" opacity="0.4"/>` +
      `<rect x="69" y="102" width="48" height="8" rx="4" fill="${line}" opacity="0.4"/></g>`,
  );
}
