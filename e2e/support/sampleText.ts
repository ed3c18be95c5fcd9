/** Returns exactly `length` code points of repeated text. */
export function repeatToLength(text: string, length: number): string {
  return [...text.repeat(length)].slice(0, length - 1).join('') + '.';
}

export function buildLongText(length: number): string {
  return repeatToLength(
    'Photosynthesis 光合作用 Donaudampfschifffahrtsgesellschaft 🌿 التمثيل الضوئي ',
    length,
  );
}

export const HOSTILE_TEXT = `<script>alert(1)</script> "A&B" </title> 'c' a/b`;
