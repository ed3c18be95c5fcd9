import type { Difficulty, QuestionType, QuizStatus } from '@core/api/generated';
import type { Tone } from '@core/tokens';

export const QUESTION_TYPE_LABELS: Record<QuestionType, string> = {
  single_choice: 'Single choice',
  multiple_choice: 'Multiple choice',
  true_false: 'True / false',
  short_answer: 'Short answer',
};

export const DIFFICULTY_LABELS: Record<Difficulty, string> = { easy: 'Easy', medium: 'Medium', hard: 'Hard' };
export const DIFFICULTY_TONES: Record<Difficulty, Tone> = {
  easy: 'primary',
  medium: 'warning',
  hard: 'error',
};

export const QUIZ_STATUS_LABELS: Record<QuizStatus, string> = {
  draft: 'Draft',
  published: 'Published',
  closed: 'Closed',
};
export const QUIZ_STATUS_TONES: Record<QuizStatus, Tone | undefined> = {
  draft: 'warning',
  published: 'primary',
  closed: undefined,
};

export interface Choice<Value> {
  value: Value;
  label: string;
}

export function listChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
