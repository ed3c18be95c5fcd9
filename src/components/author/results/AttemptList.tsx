import type { UncountedAttempt } from '@core/api/generated';
import { sizes } from '@core/tokens';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon } from '@/components/common/Icon';
import { Avatar } from '@/components/common/IconTile';
import { ListCell } from '@/components/common/List';
import { LoadingState } from '@/components/common/LoadingState';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { layout } from '@/constants/layout';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { PagedList } from '@/hooks/useResults';
import { useStackNavigation } from '@/navigation/routes';
import { formatParticipantName } from '@/utils/resultText';

export interface AttemptRowContent {
  caption: string;
  /** What `trailing` shows, for screen readers. */
  trailingLabel: string;
  trailing: ReactNode;
}

interface Props<Attempt> {
  quizId: string;
  query: PagedList<Attempt>;
  header: ReactNode;
  emptyState: ReactElement;
  describeAttempt(attempt: Attempt): AttemptRowContent;
}

/** A paged list of attempts, each of which opens its detail screen. */
export function AttemptList<Attempt extends Omit<UncountedAttempt, 'lateBySec'>>({
  quizId,
  query,
  header,
  emptyState,
  describeAttempt,
}: Props<Attempt>) {
  const navigation = useStackNavigation();
  const paddingBottom = useBottomPadding();
  const refreshProps = usePullToRefresh(query);
  const attempts = query.data;
  if (!attempts) return <LoadingState query={query} />;

  return (
    <FlatList
      {...refreshProps}
      data={attempts}
      keyExtractor={(attempt) => attempt.attemptId}
      onEndReached={query.loadNextPage}
      contentContainerStyle={[layout.cellContent, { paddingBottom }]}
      ListHeaderComponent={<View style={layout.cellHeader}>{header}</View>}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        query.hasNextPage ? <ActivityIndicator aria-label="Loading more" style={styles.spinner} /> : null
      }
      renderItem={({ item: attempt, index }) => {
        const name = formatParticipantName(attempt);
        const { caption, trailingLabel, trailing } = describeAttempt(attempt);
        return (
          <ListCell index={index} count={attempts.length}>
            <Touchable
              label={`${name}, ${trailingLabel}, ${caption}`}
              onPress={() => navigation.navigate('AttemptDetail', { quizId, attemptId: attempt.attemptId })}
              style={[layout.row, styles.row]}
            >
              <Avatar name={attempt.participantName} />
              <View style={layout.fill}>
                <Text variant="subheading">{name}</Text>
                <Text variant="caption" color="textMuted">
                  {caption}
                </Text>
              </View>
              {trailing}
              <Icon name="chevron-forward" size={16} />
            </Touchable>
          </ListCell>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: sizes.cardPadding, paddingRight: 8, paddingVertical: 10 },
  spinner: { marginTop: 16 },
});
