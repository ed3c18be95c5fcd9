/** Validation of text that users type. server/quizfern/text.py applies the same rules. */

// Hangul fillers and the blank Braille pattern are classed as letters or symbols but draw nothing.
const VISIBLE_CHARACTER = /[^\p{Cc}\p{Cf}\p{Me}\p{Mn}\p{Z}\u115f\u1160\u2800\u3164\uffa0]/u;
// With the u flag, the surrogate range matches unpaired surrogates only.
const UNSUPPORTED_CHARACTERS = /[\0\ud800-\udfff]/gu;

export interface LengthLimits {
  minLength: number;
  maxLength: number;
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER.test(text);
}

export function removeUnsupportedCharacters(text: string): string {
  return text.replace(UNSUPPORTED_CHARACTERS, '');
}

/** Returns text in Unicode form NFC, trimmed, with each run of white space replaced by one space. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Returns a message for the user if the trimmed text is invalid, and otherwise null. */
export function findTextError(text: string, { minLength, maxLength }: LengthLimits): string | null {
  const length = countCodePoints(text.trim());
  if (length > maxLength) return `Use at most ${maxLength.toLocaleString('en')} characters.`;
  if (removeUnsupportedCharacters(text) !== text) return 'Remove the unsupported character.';
  if (minLength > 0 && !hasVisibleCharacter(text)) return 'This cannot be blank.';
  if (length < minLength) return `Use at least ${minLength} characters.`;
  return null;
}
