import type { LeaderboardEntry } from '@core/api/generated';
import { sizes } from '@core/tokens';
import { View } from 'react-native';

import { layout } from '@/constants/layout';
import { createThemedStyles } from '@/constants/theme';

import { Badge } from './Badge';
import { Avatar } from './IconTile';
import { Text } from './Text';

export function describeLeaderboardEntry(
  { rank, participantName, score }: LeaderboardEntry,
  maxScore: number,
): string {
  return `Rank ${rank}, ${participantName}, ${score} of ${maxScore}`;
}

export function LeaderboardRow({
  entry,
  maxScore,
  isOwn,
}: {
  entry: LeaderboardEntry;
  maxScore: number;
  isOwn?: boolean;
}) {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={describeLeaderboardEntry(entry, maxScore)}
      style={[styles.row, isOwn && styles.own]}
    >
      <Text variant="label" color="textSecondary" style={styles.rank}>
        {entry.rank}
      </Text>
      <Avatar name={entry.participantName} />
      <Text variant="subheading" numberOfLines={2} style={layout.fill}>
        {entry.participantName}
      </Text>
      {isOwn && <Badge label="You" tone="info" />}
      <Text variant="subheading">
        {entry.score}/{maxScore}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 10,
  },
  own: { backgroundColor: colors.surfaceMuted },
  rank: { minWidth: 20, textAlign: 'center' },
}));
