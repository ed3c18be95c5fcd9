import type { ParticipantQuestion, ResponseInput } from '../api/generated';
import { hasVisibleCharacter, removeUnsupportedCharacters, truncateCodePoints } from '../text';

export const MAX_SHORT_ANSWER_LENGTH = 200;

export interface Answer {
  selectedOptionIds: string[];
  textAnswer: string;
}

export type AnswersByQuestionId = Partial<Record<string, Answer>>;

export const EMPTY_ANSWER: Answer = { selectedOptionIds: [], textAnswer: '' };

export function selectOption(question: ParticipantQuestion, answer: Answer, optionId: string): Answer {
  if (question.type !== 'multiple_choice') return { ...answer, selectedOptionIds: [optionId] };
  const otherIds = answer.selectedOptionIds.filter((id) => id !== optionId);
  return {
    ...answer,
    selectedOptionIds: answer.selectedOptionIds.includes(optionId) ? otherIds : [...otherIds, optionId],
  };
}

/** Keeps typed text within what the server accepts, because an auto-submit cannot stop to show an error. */
export function createTextAnswer(text: string): Answer {
  return {
    ...EMPTY_ANSWER,
    textAnswer: truncateCodePoints(removeUnsupportedCharacters(text), MAX_SHORT_ANSWER_LENGTH),
  };
}

export function isAnswered(answer: Answer = EMPTY_ANSWER): boolean {
  return answer.selectedOptionIds.length > 0 || hasVisibleCharacter(answer.textAnswer);
}

export function buildResponses(answers: AnswersByQuestionId): ResponseInput[] {
  return Object.entries(answers).map(([questionId, answer]) => ({ questionId, ...answer }));
}
