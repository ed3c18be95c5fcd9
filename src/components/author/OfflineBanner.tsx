import { formatCount } from '@core/formatting';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { layout } from '@/constants/layout';
import type { Loadable } from '@/hooks/useDocument';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQuestionEdits } from '@/hooks/useQuestions';

interface Props {
  /** What this screen cannot do offline. */
  restriction?: string;
  /** The cached data on this screen. The banner also appears if refreshing it fails. */
  query?: Loadable<unknown>;
  /** Draws it as a card inside the margins, to suit a header with rounded corners. */
  isInset?: boolean;
}

export function OfflineBanner({ restriction, query, isInset }: Props) {
  const isOnline = useIsOnline();
  const waitingCount = useQuestionEdits().filter((edit) => edit.refusalMessage === null).length;
  if (isOnline && !(query?.error && query.data)) return null;

  const queueText = waitingCount > 0 && `${formatCount(waitingCount, 'question edit')} will sync later.`;
  const content = isOnline
    ? {
        message: 'Could not reach Quizfern. This may be out of date.',
        action: query && { label: 'Retry', onPress: query.refetch },
      }
    : { message: ['You are offline.', queueText, restriction].filter(Boolean).join(' ') };
  return (
    <View style={isInset && [layout.column, styles.inset]}>
      <Notice {...content} isBanner={!isInset} tone="warning" icon="cloud-offline-outline" />
    </View>
  );
}

const styles = StyleSheet.create({ inset: { paddingTop: 12 } });
