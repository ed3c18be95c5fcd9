import { create } from 'qrcode';

import { buildSvg } from './artwork';
import { fixedColors } from './tokens';

export const QUIET_ZONE_MODULE_COUNT = 4;

/** Paper gets creased and marked, so print has more error correction. */
export const ERROR_CORRECTION_LEVELS = { screen: 'M', print: 'Q' } as const;

export type QrMedium = keyof typeof ERROR_CORRECTION_LEVELS;

export function createQrModules(url: string, medium: QrMedium): ReturnType<typeof create>['modules'] {
  return create(url, { errorCorrectionLevel: ERROR_CORRECTION_LEVELS[medium] }).modules;
}

/** Returns the SVG elements of a black-on-white QR code that is `width` wide, including its quiet zone. */
export function drawQrCode(url: string, medium: QrMedium, width: number): string {
  const modules = createQrModules(url, medium);
  const size = modules.size + 2 * QUIET_ZONE_MODULE_COUNT;
  let path = '';
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) {
        path += `M${column + QUIET_ZONE_MODULE_COUNT} ${row + QUIET_ZONE_MODULE_COUNT}h1v1h-1z`;
      }
    }
  }
  const background = `<rect width="${width}" height="${width}" fill="${fixedColors.paper}"/>`;
  return `${background}<path d="${path}" fill="${fixedColors.ink}" transform="scale(${width / size})"/>`;
}

export function buildQrSvg(url: string, medium: QrMedium): string {
  return buildSvg(100, 100, drawQrCode(url, medium, 100));
}
