import type { QuizDetail, QuizInput } from '@core/api/generated';
import { formatCount } from '@core/formatting';
import { z } from 'zod';

import { createOptionalText, createRequiredText } from './fieldSchemas';

export const MAX_TITLE_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const TIME_LIMIT_RANGE = { min: 1, max: 240 };
export const ATTEMPT_LIMITS = [1, 2, 3, 4, 5];
const MAX_QUESTION_COUNT = 200;

export const UNPUBLISHED_EDITS_MESSAGE =
  'Your question edits are in your bank, but participants do not get them until you update this quiz.';
export const DRAFT_COPY_EXPLANATION =
  'People have already started this quiz, so it stays as it is and their marks will not change. Saving makes a draft copy that you can publish.';

export const quizFormSchema = z.object({
  /** For a new quiz it is generated once, so that saving twice creates one quiz. */
  id: z.string(),
  title: createRequiredText(MAX_TITLE_LENGTH),
  description: createOptionalText(MAX_DESCRIPTION_LENGTH),
  timeLimitMin: z.number().nullable(),
  maxAttempts: z.number().nullable(),
  shuffle: z.boolean(),
  showAnswers: z.boolean(),
  leaderboardOn: z.boolean(),
  questionIds: z
    .array(z.string())
    .max(MAX_QUESTION_COUNT, `A quiz holds at most ${MAX_QUESTION_COUNT} questions.`),
});

export type QuizFormValues = z.infer<typeof quizFormSchema>;

export function createQuizFormValues(id: string, quiz?: QuizInput): QuizFormValues {
  return {
    id,
    title: quiz?.title ?? '',
    description: quiz?.description ?? '',
    timeLimitMin: quiz?.timeLimitMin ?? null,
    maxAttempts: quiz?.maxAttempts ?? null,
    shuffle: quiz?.shuffle ?? false,
    showAnswers: quiz?.showAnswers ?? false,
    leaderboardOn: quiz?.leaderboardOn ?? false,
    questionIds: quiz?.questionIds ?? [],
  };
}

/** Says how the bank differs from the quiz's frozen questions, or returns null if it does not. */
export function describeBankChanges({
  changedQuestionCount,
  deletedQuestionCount,
}: QuizDetail): string | null {
  const changes = Object.entries({ edited: changedQuestionCount, deleted: deletedQuestionCount })
    .filter(([, count]) => count > 0)
    .map(([verb, count]) => `${formatCount(count, 'question was', 'questions were')} ${verb}`);
  if (changes.length === 0) return null;
  return `Since you published, ${changes.join(' and ')} in your bank. You see the bank as it is now; participants still get what you published.`;
}
