import { buildQuestion } from '@tests/support/testAuthor';

import { buildSearchIndex, EMPTY_FILTER, filterQuestions } from './bankSearch';

function isMatch(text: string, stem: string) {
  return (
    filterQuestions(buildSearchIndex([buildQuestion({ stem, tags: ['fractions'] })]), {
      ...EMPTY_FILTER,
      text,
    }).length === 1
  );
}

test.each([
  ['CAFE', 'Un café ?'],
  ['ελενη', 'Ποια είναι η Ελένη;'],
  ['ЕЛКА', 'Где ёлка?'],
  ['duong', 'Con đường nào?'],
  ['istanbul', 'İstanbul nerede?'],
  ['كتب', 'كَتَبَ'],
  ['光合', '什么是光合作用？'],
  ["don't", 'Why don’t leaves fall?'],
  [' gas  which ', 'Which gas?'],
  ['50%', 'What is 50% of 8?'],
  ['#fractions', 'Add them.'],
])('%j finds %j', (text, stem) => {
  expect(isMatch(text, stem)).toBe(true);
});

test.each([
  ['%', 'Which gas?'],
  ['g_s', 'Which gas?'],
  ['g.s', 'Which gas?'],
  ['कल', 'कील'],
])('%j does not find %j', (text, stem) => {
  expect(isMatch(text, stem)).toBe(false);
});

test('the difficulty and type chips combine', () => {
  const expected = buildQuestion({ difficulty: 'hard', type: 'multiple_choice' });
  const index = buildSearchIndex([
    buildQuestion({ difficulty: 'hard' }),
    buildQuestion({ type: 'multiple_choice' }),
    expected,
  ]);

  expect(filterQuestions(index, { text: '', difficulty: 'hard', type: 'multiple_choice' })).toEqual([
    expected,
  ]);
});
