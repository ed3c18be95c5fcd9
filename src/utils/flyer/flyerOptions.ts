/** What the flyer's HTML and its native thumbnail have in common. Sizes are in points. */

import { countCodePoints } from '@core/text';

import type { SharedQuiz } from '@/utils/sharedQuiz';

export const PAPER_SIZES = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };
export const PAGE_MARGIN = 36;
// iOS adds a blank second page when the content comes close to the height of the page.
export const CONTENT_HEIGHT_FRACTION = 0.85;
export const HANDOUT_COUNT = 8;
export const POSTER_STEPS = [
  'Scan with\nyour camera',
  'Enter your name.\nNo account needed',
  'Answer and\nsee your score',
];

// The regions for which Unicode CLDR lists US Letter.
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export type PaperName = keyof typeof PAPER_SIZES;
export type FlyerLayout = 'poster' | 'handouts';

export interface Flyer {
  quiz: SharedQuiz;
  organization: string | null;
  layout: FlyerLayout;
  paperName: PaperName;
}

export function getDefaultPaperName(regionCode: string | null): PaperName {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? 'Letter' : 'A4';
}

/** Returns the largest font size up to maxSize at which text covers at most `area`, even in square glyphs. */
function fitFontSize(text: string, area: number, maxSize: number): number {
  return Math.min(maxSize, Math.sqrt(area / countCodePoints(text)));
}

export function calculateFontSizes({
  title,
  description,
}: SharedQuiz): Record<'posterTitle' | 'description' | 'handoutTitle', number> {
  return {
    posterTitle: fitFontSize(title, 32_000, 36),
    description: fitFontSize(description ?? '', 68_000, 15),
    handoutTitle: fitFontSize(title, 5400, 12),
  };
}
