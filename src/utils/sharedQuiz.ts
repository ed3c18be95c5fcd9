import type { QuizSummary } from '@core/api/generated';
import { formatCount } from '@core/formatting';
import { formatShareCode } from '@core/shareCode';

export interface SharedQuiz extends QuizSummary {
  shareCode: string;
  shareUrl: string;
}

export function isShareable(quiz: QuizSummary | undefined): quiz is SharedQuiz {
  return quiz?.status === 'published';
}

export function buildShareMessage({ title, shareUrl, shareCode }: SharedQuiz): string {
  return `${title}\n${shareUrl}\nQuiz code: ${formatShareCode(shareCode)}`;
}

export function buildProjectorUrl({ shareUrl, shareCode }: SharedQuiz): string {
  return shareUrl.replace(`/q/${shareCode}`, `/present/${shareCode}`);
}

export function describeQuizSize({
  questionCount,
  timeLimitMin,
}: QuizSummary): [questionCount: string, timeLimit: string] {
  return [formatCount(questionCount, 'question'), timeLimitMin ? `${timeLimitMin} min` : 'No time limit'];
}
