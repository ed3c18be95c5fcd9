/** Share codes and links, as people read and type them. */

export const APP_SCHEME = 'quizfern';
/** The link through which the server's callback page hands Google's ID token to the app. */
export const GOOGLE_RETURN_URL = `${APP_SCHEME}://auth/google`;

const SHARE_CODE_PATTERN = /^[2-9BCDFGHJKMNP-TV-Z]{8}$/;
const SEPARATORS = /[\s\-\u2010-\u2015\u2212]|%20/g;
// Also matches quizfern://q/CODE, Expo Go's /--/q/CODE, and a link in the middle of a pasted message.
const LINK_PATTERN = /\/(?:q|present)\/([a-z0-9%-]+)/i;

function normalizeShareCode(text: string): string {
  return text.normalize('NFKC').replace(SEPARATORS, '').toUpperCase();
}

/** Returns the code segment of a quiz link in text, well formed or not, or null if there is no link. */
export function findLinkedCode(text: string): string | null {
  const match = LINK_PATTERN.exec(text);
  return match ? normalizeShareCode(match[1]) : null;
}

/** Returns the share code in a typed code or a pasted link, or null if there is none. */
export function parseShareCode(text: string): string | null {
  const shareCode = findLinkedCode(text) ?? normalizeShareCode(text);
  return SHARE_CODE_PATTERN.test(shareCode) ? shareCode : null;
}

export function formatShareCode(shareCode: string): string {
  return `${shareCode.slice(0, 4)} ${shareCode.slice(4)}`;
}

/** Replaces a complete code or a pasted link with the formatted code, and leaves other text as typed. */
export function formatCodeInput(text: string): string {
  const shareCode = parseShareCode(text);
  return shareCode ? formatShareCode(shareCode) : text;
}

export function removeScheme(url: string): string {
  return url.replace(/^https?:\/\//, '');
}

/** Returns the host of url, with its port if it has one. */
export function getHost(url: string): string {
  return removeScheme(url).split('/')[0];
}

export function isLoopbackUrl(url: string): boolean {
  return /^((.+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])(:\d+)?$/.test(getHost(url));
}
