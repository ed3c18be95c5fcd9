import type { QuizFlow } from '@core/attempt/QuizFlow';
import { getSendError, getStatusMessage, listStatusActions, STATUS_TEXTS } from '@core/attempt/statusContent';
import type { StatusView } from '@core/attempt/view';

import { pageNavigation } from '../browserEnvironment';
import { ErrorText } from '../components/ErrorText';
import { MessageLayout } from '../components/MessageLayout';
import { useStoreValue } from '../hooks';

export function StatusPage({ flow, view }: { flow: QuizFlow; view: StatusView }) {
  const remainingSeconds = useStoreValue(flow.subscribeToCountdown, flow.getRemainingSeconds);
  return (
    <MessageLayout {...STATUS_TEXTS[view.status]} message={getStatusMessage(view, remainingSeconds)}>
      <ErrorText message={getSendError(view)} />
      {listStatusActions(view, flow, pageNavigation).map(({ label, isPrimary, isBusy, onPress }) => (
        <button
          key={label}
          className={isPrimary ? 'button primary' : 'button'}
          aria-busy={isBusy}
          onClick={onPress}
        >
          {label}
        </button>
      ))}
    </MessageLayout>
  );
}
