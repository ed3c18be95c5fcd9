import { STATUS_TEXTS } from '@core/attempt/statusContent';

import { MessageLayout } from '../components/MessageLayout';

export function NotFoundPage() {
  return (
    <MessageLayout {...STATUS_TEXTS.notFound}>
      <a className="button" href="/">
        Enter another code
      </a>
    </MessageLayout>
  );
}
