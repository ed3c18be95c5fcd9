/** The text and the actions of each status screen, shared by the app and the page. */

import { formatCountdown } from '../formatting';
import type { Tone } from '../tokens';
import type { QuizFlow } from './QuizFlow';
import type { StatusName, StatusView } from './view';

export const STATUS_TEXTS = {
  notFound: {
    icon: 'search-outline',
    tone: 'info',
    title: 'Quiz not found.',
    message: 'Check the code or the link. The quiz may have been deleted.',
  },
  unreachable: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: 'Could not open the quiz',
    message: 'Check your connection, then try again.',
  },
  closed: {
    icon: 'lock-closed-outline',
    tone: 'info',
    title: 'This quiz is closed.',
    message: 'It is not taking new answers.',
  },
  noAttempts: {
    icon: 'repeat-outline',
    tone: 'info',
    title: 'No attempts left.',
    message: 'This device has used every attempt that the quiz allows.',
  },
  sending: {
    icon: 'paper-plane-outline',
    tone: 'primary',
    title: 'Sending your answers',
    message: 'This takes a moment.',
  },
  waiting: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: 'Saved, will send when online',
    message: 'Your answers are safe on this device. Keep this screen open.',
  },
  expired: {
    icon: 'time-outline',
    tone: 'warning',
    title: 'Time ran out before your answers were sent',
    message:
      'They are still on this device. You can send them unscored, and the quiz author decides whether they count.',
  },
  late: {
    icon: 'time-outline',
    tone: 'warning',
    title: 'Your answers arrived too late',
    message: 'They were not scored. The quiz author has them and can choose to count them.',
  },
  refused: {
    icon: 'alert-circle-outline',
    tone: 'error',
    title: 'Your answers were not accepted',
    message: 'The quiz author has deleted this attempt or the quiz.',
  },
} as const satisfies Record<StatusName, { icon: string; tone: Tone; title: string; message: string }>;

export interface StatusAction {
  label: string;
  isPrimary?: boolean;
  isBusy?: boolean;
  onPress(): void;
}

export interface StatusNavigation {
  openQuiz(shareCode: string): void;
  openJoin(): void;
}

export function getStatusMessage(
  { status, successorShareCode }: StatusView,
  remainingSeconds: number | null,
): string {
  const { message } = STATUS_TEXTS[status];
  if (status === 'waiting' && remainingSeconds !== null) {
    return `${message} You have ${formatCountdown(remainingSeconds)} left to reconnect.`;
  }
  return status === 'closed' && successorShareCode ? 'There is a newer version that you can take.' : message;
}

/** Returns why the last manual send failed, on the screens that offer one. */
export function getSendError({ status, requestError }: StatusView): string | null {
  return status === 'waiting' || status === 'expired' ? requestError : null;
}

export function listStatusActions(
  view: StatusView,
  flow: QuizFlow,
  navigation: StatusNavigation,
): StatusAction[] {
  const { successorShareCode, isRequestPending: isBusy } = view;
  const joinAction = { label: 'Enter another code', onPress: navigation.openJoin };
  const nextPersonAction = { label: 'Start for the next person', onPress: () => flow.leaveAttempt() };
  const continueActions = view.otherAttempts.map((attempt) => ({
    label: `Continue as ${attempt.participantName}`,
    onPress: () => flow.continueAttempt(attempt),
  }));
  const successorActions = successorShareCode
    ? [
        {
          label: 'Open the new version',
          isPrimary: true,
          onPress: () => navigation.openQuiz(successorShareCode),
        },
      ]
    : [];

  switch (view.status) {
    case 'notFound':
      return [joinAction];
    case 'unreachable':
      return [
        { label: 'Retry', isPrimary: true, isBusy, onPress: () => flow.reloadIntro() },
        ...continueActions,
      ];
    case 'closed':
    case 'noAttempts':
      return [...successorActions, ...continueActions, joinAction];
    case 'sending':
      return [];
    case 'waiting':
      return [
        { label: 'Try now', isPrimary: true, isBusy, onPress: () => flow.resendAnswers() },
        nextPersonAction,
      ];
    case 'expired':
      return [
        { label: 'Send to the quiz author', isPrimary: true, isBusy, onPress: () => flow.resendAnswers() },
        nextPersonAction,
      ];
    case 'late':
    case 'refused':
      return [{ ...nextPersonAction, label: 'Done', isPrimary: true }];
  }
}
