import type { QuestionInput } from '@core/api/generated';
import table from '@core/questionCases.json';

import { addTags, createQuestionFormValues, questionFormSchema } from './questionForm';

function expandRepeats(question: object): QuestionInput {
  return JSON.parse(JSON.stringify(question), (_key, value) =>
    value?.count ? value.repeat.repeat(value.count) : value,
  );
}

test.each(table.cases)('validation matches the shared table for $name', ({ overrides, invalidField }) => {
  const { error } = questionFormSchema.safeParse(
    createQuestionFormValues(expandRepeats({ ...table.base, ...overrides })),
  );

  expect(error?.issues[0].path[0] ?? null).toBe(invalidField);
});

test('a tag that is typed but not confirmed is saved', () => {
  const values = { ...createQuestionFormValues(expandRepeats(table.base)), pendingTag: 'plants' };

  expect(questionFormSchema.parse(values).tags).toEqual(['plants']);
});

test('typed tags lose their "#", their spaces and their repeats', () => {
  expect(addTags(['plants'], ' #Leaves, PLANTS,, year  8 ')).toEqual(['plants', 'Leaves', 'year 8']);
});
