import type { QuizSummary } from '@core/api/generated';

/** Follows draft copies and published successors from quiz, and returns the last of them. */
export function findLatestVersion(quiz: QuizSummary, quizzes: QuizSummary[]): QuizSummary {
  const nextVersion = quizzes.find(({ id }) => id === (quiz.draftCopyId ?? quiz.successorQuizId));
  return nextVersion ? findLatestVersion(nextVersion, quizzes) : quiz;
}
