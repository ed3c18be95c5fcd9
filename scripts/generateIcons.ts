/** Renders the app icons, the splash image, the favicon and the link preview image from core/artwork.ts. */

import { writeFile } from 'node:fs/promises';

import { buildLogoSvg, buildSvg, drawFern, drawLogoMark } from '@core/artwork';
import { fixedColors } from '@core/tokens';
import sharp from 'sharp';

const { headerStart, headerMiddle: green, headerEnd, headerFern, onHeader: white } = fixedColors;
const mark = drawLogoMark(white, green);

// The text needs the Inter font to be installed.
const linkPreviewSvg = buildSvg(
  1200,
  630,
  `<linearGradient id="gradient" y2="1">
     <stop stop-color="${headerStart}"/><stop offset="0.55" stop-color="${green}"/><stop offset="1" stop-color="${headerEnd}"/>
   </linearGradient>
   <rect width="1200" height="630" fill="url(#gradient)"/>
   <g opacity="0.2" transform="translate(1240 110) scale(-2.8 2.8)">${drawFern(headerFern)}</g>
   <g transform="translate(300 238) scale(1.6)"><rect width="96" height="96" rx="22" fill="${white}"/>${drawLogoMark(green, white)}</g>
   <text x="496" y="350" fill="${white}" font-family="Inter" font-size="96" font-weight="700">Quizfern</text>`,
);

async function writePng(path: string, svg: string, width: number): Promise<void> {
  await sharp(Buffer.from(svg)).resize(width).png({ compressionLevel: 9 }).toFile(path);
}

void Promise.all([
  writePng(
    'assets/icon.png',
    buildSvg(96, 96, `<rect width="96" height="96" fill="${green}"/>${mark}`),
    1024,
  ),
  // Android masks an adaptive icon to its central two thirds.
  writePng(
    'assets/adaptive-icon.png',
    buildSvg(144, 144, `<g transform="translate(23 24)">${mark}</g>`),
    1024,
  ),
  writePng('assets/splash.png', buildSvg(96, 96, mark), 512),
  writePng('assets/favicon.png', buildLogoSvg(white, green), 48),
  writePng('web/public/static/link-preview.png', linkPreviewSvg, 1200),
  writeFile('web/public/static/favicon.svg', buildLogoSvg(white, green)),
]);
