import { normalizeText, truncateCodePoints } from '@core/text';

// A file name has at most 255 bytes, and a code point takes up to 4.
const MAX_TITLE_LENGTH = 55;
// A comma is unsafe too: Android's media library cannot find the extension of a name that has one.
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}_()-]|\ufe0f/gu;

/** Returns a name that every file system accepts, as in "Fractions week 3 - flyer.pdf". */
export function buildFileName(quizTitle: string, suffix: string): string {
  const safeTitle = normalizeText(quizTitle.replace(UNSAFE_CHARACTERS, ' '));
  return `${truncateCodePoints(safeTitle, MAX_TITLE_LENGTH).trim() || 'Quiz'} - ${suffix}`;
}
