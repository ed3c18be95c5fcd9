import { buildFileName } from './fileNames';

test.each([
  ['Fractions, week 3', 'Fractions week 3 - poster.pdf'],
  ['../<b>"3/4"</b>: 50%?', 'b 3 4 b 50 - poster.pdf'],
  ['光合作用 🌿 اختبار', '光合作用 اختبار - poster.pdf'],
  ['❤️', 'Quiz - poster.pdf'],
])('%j is saved as %j', (title, expectedName) => {
  expect(buildFileName(title, 'poster.pdf')).toBe(expectedName);
});

test('the longest title fits in 255 bytes', () => {
  expect(Buffer.byteLength(buildFileName('𠮷'.repeat(120), 'handouts.pdf'))).toBeLessThanOrEqual(255);
});
