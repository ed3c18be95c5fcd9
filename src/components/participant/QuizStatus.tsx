import type { QuizFlow } from '@core/attempt/QuizFlow';
import { getSendError, getStatusMessage, listStatusActions, STATUS_TEXTS } from '@core/attempt/statusContent';
import type { StatusView } from '@core/attempt/view';
import { useSyncExternalStore } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { FieldError } from '@/components/common/FieldError';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStackNavigation } from '@/navigation/routes';

export function QuizStatus({ flow, view }: { flow: QuizFlow; view: StatusView }) {
  const navigation = useStackNavigation();
  const remainingSeconds = useSyncExternalStore(flow.subscribeToCountdown, flow.getRemainingSeconds);
  const actions = listStatusActions(view, flow, {
    openQuiz: (shareCode) => navigation.replace('TakeQuiz', { shareCode }),
    openJoin: () => navigation.popTo('Join'),
  });
  useAnnouncement(STATUS_TEXTS[view.status].title);

  return (
    <EmptyState {...STATUS_TEXTS[view.status]} message={getStatusMessage(view, remainingSeconds)}>
      <FieldError message={getSendError(view)} />
      {actions.map(({ isPrimary, ...action }) => (
        <Button key={action.label} {...action} variant={isPrimary ? 'primary' : 'outlined'} />
      ))}
    </EmptyState>
  );
}
