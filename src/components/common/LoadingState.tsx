import { NetworkError } from '@core/api/errors';

import { useAction } from '@/hooks/useAction';
import type { Loadable } from '@/hooks/useDocument';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';
import { Skeleton } from './Skeleton';

/** What a screen shows until its data arrives: a skeleton, or the failure with Retry. */
export function LoadingState({ query }: { query: Loadable<unknown> }) {
  const retry = useAction(() => query.refetch());
  const { error } = query;
  return (
    <ScrollContent>
      {error ? (
        <EmptyState
          icon={error instanceof NetworkError ? 'cloud-offline-outline' : 'alert-circle-outline'}
          tone="warning"
          title="This did not load"
          message={error.message}
        >
          <Button label="Retry" icon="refresh" isBusy={retry.isPending} onPress={retry.run} />
        </EmptyState>
      ) : (
        <Skeleton />
      )}
    </ScrollContent>
  );
}
