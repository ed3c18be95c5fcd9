/** The question form and its rules. core/questionCases.json keeps them equal to the server's. */

import type { Difficulty, OptionInput, QuestionInput, QuestionType } from '@core/api/generated';
import { MAX_SHORT_ANSWER_LENGTH } from '@core/attempt/answers';
import { hasVisibleCharacter, normalizeText } from '@core/text';
import { z } from 'zod';

import { createOptionalText, createRequiredText, createTypedInteger } from './fieldSchemas';

export const MAX_STEM_LENGTH = 1000;
export const MAX_EXPLANATION_LENGTH = 2000;
export const MAX_TAG_COUNT = 10;
export const OPTION_COUNT_RANGE = { min: 2, max: 6 };
export const ACCEPTED_ANSWER_COUNT_RANGE = { min: 1, max: 5 };
export const POINTS_RANGE = { min: 1, max: 100 };
const MAX_OPTION_LENGTH = 500;
const MAX_TAG_LENGTH = 30;

/** It holds the answers of every type at once, so that changing the type loses nothing. */
export interface QuestionFormValues {
  type: QuestionType;
  stem: string;
  options: OptionInput[];
  trueFalseOptions: OptionInput[];
  acceptedAnswers: string[];
  difficulty: Difficulty;
  tags: string[];
  /** Text in the tag field that is not a chip yet. It is saved as a tag too. */
  pendingTag: string;
  points: string;
  explanation: string;
}

export const BLANK_OPTION: OptionInput = { text: '', isCorrect: false };

export const BLANK_QUESTION_FORM: QuestionFormValues = {
  type: 'single_choice',
  stem: '',
  options: [BLANK_OPTION, BLANK_OPTION],
  trueFalseOptions: ['True', 'False'].map((text) => ({ text, isCorrect: false })),
  acceptedAnswers: [''],
  difficulty: 'medium',
  tags: [],
  pendingTag: '',
  points: '1',
  explanation: '',
};

export function createQuestionFormValues(question: QuestionInput): QuestionFormValues {
  const { type, stem, options, acceptedAnswers, difficulty, tags, points, explanation } = question;
  const values = {
    ...BLANK_QUESTION_FORM,
    type,
    stem,
    difficulty,
    tags,
    points: String(points),
    explanation: explanation ?? '',
  };
  if (type === 'short_answer') return { ...values, acceptedAnswers };
  return type === 'true_false' ? { ...values, trueFalseOptions: options } : { ...values, options };
}

/** Appends the comma-separated tags in text, without a leading "#" and without repeats. */
export function addTags(tags: string[], text: string): string[] {
  const allTags = [...tags];
  for (const part of text.split(',')) {
    const tag = normalizeText(part).replace(/^#\s*/, '');
    const isRepeat = allTags.some((other) => other.toLowerCase() === tag.toLowerCase());
    if (hasVisibleCharacter(tag) && !isRepeat) allTags.push(tag);
  }
  return allTags;
}

function selectFieldsOfType({
  trueFalseOptions,
  pendingTag,
  ...values
}: QuestionFormValues): z.input<typeof fieldsSchema> {
  const tags = addTags(values.tags, pendingTag);
  if (values.type === 'short_answer') return { ...values, tags, options: [] };
  return {
    ...values,
    tags,
    acceptedAnswers: [],
    options: values.type === 'true_false' ? trueFalseOptions : values.options,
  };
}

function findOptionsError({ type, options }: QuestionInput): string | null {
  const { min, max } = OPTION_COUNT_RANGE;
  const correctCount = options.filter((option) => option.isCorrect).length;
  if (options.length < min || options.length > max) return `Use ${min} to ${max} options.`;
  if (type === 'multiple_choice') return correctCount === 0 ? 'Mark at least one option as correct.' : null;
  return correctCount === 1 ? null : 'Mark exactly one option as correct.';
}

function checkOptions(question: QuestionInput, context: z.RefinementCtx): void {
  const texts = question.options.map((option) => normalizeText(option.text));
  texts.forEach((text, index) => {
    if (text && texts.indexOf(text) < index) {
      context.addIssue({
        code: 'custom',
        path: ['options', index, 'text'],
        message: 'This is the same as an option above.',
      });
    }
  });
  const message = findOptionsError(question);
  if (message) context.addIssue({ code: 'custom', path: ['options', 'root'], message });
}

function checkAcceptedAnswers({ acceptedAnswers }: QuestionInput, context: z.RefinementCtx): void {
  const { min, max } = ACCEPTED_ANSWER_COUNT_RANGE;
  if (acceptedAnswers.length < min || acceptedAnswers.length > max) {
    context.addIssue({
      code: 'custom',
      path: ['acceptedAnswers', 'root'],
      message: `Use ${min} to ${max} accepted answers.`,
    });
  }
}

const fieldsSchema = z.object({
  type: z.custom<QuestionType>(),
  stem: createRequiredText(MAX_STEM_LENGTH),
  options: z.array(z.object({ text: createRequiredText(MAX_OPTION_LENGTH), isCorrect: z.boolean() })),
  acceptedAnswers: z.array(createRequiredText(MAX_SHORT_ANSWER_LENGTH)),
  difficulty: z.custom<Difficulty>(),
  tags: z.array(createRequiredText(MAX_TAG_LENGTH)).max(MAX_TAG_COUNT, `Use at most ${MAX_TAG_COUNT} tags.`),
  points: createTypedInteger(POINTS_RANGE),
  explanation: createOptionalText(MAX_EXPLANATION_LENGTH),
});

export const questionFormSchema: z.ZodType<QuestionInput, QuestionFormValues> = z
  .custom<QuestionFormValues>()
  .transform(selectFieldsOfType)
  .pipe(fieldsSchema)
  .superRefine((question, context) =>
    question.type === 'short_answer'
      ? checkAcceptedAnswers(question, context)
      : checkOptions(question, context),
  );
