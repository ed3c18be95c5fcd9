import { ApiError, getErrorMessage } from '@core/api/errors';
import { useEffect, useRef, useState } from 'react';

import { hideToast, showErrorToast } from '@/components/common/Toast';

/**
 * Where a failure is shown.
 * - toast: in a toast, with Retry unless the server refused the request.
 * - form: a refusal in errorMessage, and anything else in a toast with Retry.
 * - dialog: always in errorMessage, because a modal covers the toast.
 */
type ErrorDisplay = 'toast' | 'form' | 'dialog';

export interface Action<Arguments extends unknown[] = []> {
  run(...actionArguments: Arguments): Promise<void>;
  isPending: boolean;
  errorMessage: string | null;
}

/** Wraps the work behind a button: it runs once at a time, reports progress, and shows its failure. */
export function useAction<Arguments extends unknown[]>(
  perform: (...actionArguments: Arguments) => Promise<unknown>,
  errorDisplay: ErrorDisplay = 'toast',
): Action<Arguments> {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isRunningRef = useRef(false);
  const hasRetryToastRef = useRef(false);
  // Retry calls the latest `perform`, so it sends what the form holds now.
  const performRef = useRef(perform);

  useEffect(() => {
    performRef.current = perform;
  });
  useEffect(
    () => () => {
      if (hasRetryToastRef.current) hideToast();
    },
    [],
  );

  function reportError(error: unknown, retry: () => void): void {
    const message = getErrorMessage(error);
    const isRefusal = error instanceof ApiError && error.status < 500;
    if (errorDisplay === 'dialog' || (errorDisplay === 'form' && isRefusal)) {
      setErrorMessage(message);
    } else {
      hasRetryToastRef.current = !isRefusal;
      showErrorToast(message, isRefusal ? undefined : retry);
    }
  }

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    if (hasRetryToastRef.current) hideToast();
    hasRetryToastRef.current = false;
    setIsPending(true);
    setErrorMessage(null);
    await performRef
      .current(...actionArguments)
      .catch((error) => reportError(error, () => run(...actionArguments)));
    isRunningRef.current = false;
    setIsPending(false);
  }

  return { run, isPending, errorMessage };
}
