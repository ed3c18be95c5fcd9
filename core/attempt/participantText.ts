/** The text of the participant screens, shared by the app and the page. */

import type { QuestionType, QuizIntro, ScoredResponse, SubmissionResult } from '../api/generated';
import { formatCount, formatDuration, pluralize } from '../formatting';
import { isAnswered } from './answers';
import type { SavedAttempt } from './savedAttempt';

export const LAST_MINUTE_WARNING = 'Under a minute left. Your answers are sent at zero.';

export const UNSENT_WARNING = 'Earlier answers on this device are waiting to be sent. Keep this screen open.';
export const SCORE_ONLY_MESSAGE = 'The quiz author has your answers. You can close this now.';

export const JOIN_TEXTS = {
  title: 'Enter the quiz code',
  message: 'It is under the QR code, on the screen or the flyer. You can also paste the link.',
  invalidCode: 'A quiz code has 8 letters and digits, with no vowels, 0, 1 or L.',
  cameraHint: 'Or point your phone camera at the QR code',
};

export const ANSWER_INSTRUCTIONS: Record<QuestionType, string> = {
  single_choice: 'Choose one',
  multiple_choice: 'Choose all that apply',
  true_false: 'True or false',
  short_answer: 'Type your answer',
};

export interface Figure {
  icon?: 'help-circle-outline' | 'time-outline' | 'repeat-outline';
  value: string;
  label: string;
}

export function isLastMinute(remainingSeconds: number | null): boolean {
  return remainingSeconds !== null && remainingSeconds < 60;
}

function describeRemainingAttempts(count: number | null): Figure {
  return count === null
    ? { value: 'Unlimited', label: 'attempts' }
    : { value: String(count), label: `${pluralize(count, 'attempt')} left` };
}

export function listIntroFigures(intro: QuizIntro): Figure[] {
  return [
    {
      icon: 'help-circle-outline',
      value: String(intro.questionCount),
      label: pluralize(intro.questionCount, 'question'),
    },
    {
      icon: 'time-outline',
      value: intro.timeLimitMin ? `${intro.timeLimitMin} min` : 'No',
      label: 'time limit',
    },
    { icon: 'repeat-outline', ...describeRemainingAttempts(intro.remainingAttemptCount) },
  ];
}

export function listResultFigures(result: SubmissionResult): Figure[] {
  return [
    ...(result.rank === null ? [] : [{ value: `#${result.rank}`, label: `of ${result.participantCount}` }]),
    { value: formatDuration(result.durationSec), label: 'time taken' },
    describeRemainingAttempts(result.remainingAttemptCount),
  ];
}

export function getNameHint(intro: QuizIntro): string {
  return intro.leaderboardOn
    ? 'Shown to the quiz author and on the leaderboard.'
    : 'Shown to the quiz author.';
}

export function getStartHint(intro: QuizIntro): string {
  return intro.timeLimitMin ? 'The timer starts when you tap Start.' : 'You do not need an account.';
}

function countAnswered({ questions, answers }: SavedAttempt): number {
  return questions.filter((question) => isAnswered(answers[question.id])).length;
}

export function describeProgress(attempt: SavedAttempt, intro: QuizIntro): string {
  const progress = `You have answered ${countAnswered(attempt)} of ${formatCount(attempt.questions.length, 'question')}.`;
  if (attempt.deadline) return `${progress} The timer is still running.`;
  return intro.status === 'closed' ? `${progress} The quiz has closed, so submit now.` : progress;
}

export function describeUnanswered(attempt: SavedAttempt): string {
  const unansweredCount = attempt.questions.length - countAnswered(attempt);
  if (unansweredCount === 0) return 'You have answered every question. Tap one to check it.';
  return `${formatCount(unansweredCount, 'question has', 'questions have')} no answer. Tap one to go back.`;
}

export function getResultGreeting(percent: number, participantName: string): string {
  if (percent === 100) return `Full marks, ${participantName}`;
  return `${percent >= 60 ? 'Well done' : 'Thank you'}, ${participantName}`;
}

export function describeGivenAnswer({ question, selectedOptionIds, textAnswer }: ScoredResponse): string {
  const selectedOptions = question.options.filter((option) => selectedOptionIds.includes(option.id));
  const answer = textAnswer ?? selectedOptions.map((option) => option.text).join(', ');
  return answer ? `Answered: ${answer}` : 'Not answered';
}

export function formatRightAnswer({ question }: ScoredResponse): string {
  if (question.type === 'short_answer') return question.acceptedAnswers.join(' or ');
  return question.options
    .filter((option) => option.isCorrect)
    .map((option) => option.text)
    .join(', ');
}

export function getOptionLetter(index: number): string {
  return 'ABCDEF'[index];
}

export type ResultSection = 'Answers' | 'Leaderboard';

/** Returns the sections that the quiz allows under the score. */
export function listResultSections(result: SubmissionResult): ResultSection[] {
  const sections: ResultSection[] = [];
  if (result.scoredResponses) sections.push('Answers');
  if (result.rank !== null) sections.push('Leaderboard');
  return sections;
}
