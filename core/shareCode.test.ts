import { isLoopbackUrl, parseShareCode } from './shareCode';

test.each([
  'K7M2XQ9D',
  ' k7m2 xq9d\n',
  'k7m2–xq9d',
  'Ｋ７Ｍ２　ＸＱ９Ｄ',
  'https://quiz.example.edu/q/k7m2xq9d/?from=chat',
  'quizfern://q/K7M2XQ9D',
  'Plants\nhttps://quiz.example.edu/q/K7M2XQ9D\nQuiz code: K7M2 XQ9D',
])('%j has the code K7M2XQ9D', (text) => {
  expect(parseShareCode(text)).toBe('K7M2XQ9D');
});

test.each(['', 'K7M2XQ9', 'K7M2XQ9DD', 'K7M2XQ90', 'https://quiz.example.edu/'])('%j has no code', (text) => {
  expect(parseShareCode(text)).toBeNull();
});

test.each([
  ['http://localhost:8000/q/K7M2XQ9D', true],
  ['http://127.0.0.1/q/K7M2XQ9D', true],
  ['http://[::1]:8000/q/K7M2XQ9D', true],
  ['http://192.168.1.20:8000/q/K7M2XQ9D', false],
  ['https://localhost.example.edu/q/K7M2XQ9D', false],
])('%s is a loopback URL: %s', (url, expected) => {
  expect(isLoopbackUrl(url)).toBe(expected);
});
