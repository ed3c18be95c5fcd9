import { useAction } from './useAction';
import type { Loadable } from './useDocument';

/** Returns the props that make a list refetch query on a pull. Background refreshes show no spinner. */
export function usePullToRefresh(query: Loadable<unknown>): { refreshing: boolean; onRefresh(): void } {
  const refresh = useAction(async () => {
    const { error } = await query.refetch();
    if (error) throw error;
  });
  return { refreshing: refresh.isPending, onRefresh: refresh.run };
}
