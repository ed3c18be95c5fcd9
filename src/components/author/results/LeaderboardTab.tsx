import type { LeaderboardEntry, QuizResults } from '@core/api/generated';
import { radii } from '@core/tokens';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Avatar } from '@/components/common/IconTile';
import { describeLeaderboardEntry, LeaderboardRow } from '@/components/common/LeaderboardRow';
import { ListGroup } from '@/components/common/List';
import { Notice } from '@/components/common/Notice';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';
import { createThemedStyles } from '@/constants/theme';

/** The podium from left to right: an index into the leaderboard, and the height of its step. */
const PODIUM_STEPS = [
  { index: 1, height: 68 },
  { index: 0, height: 96 },
  { index: 2, height: 52 },
];

export function LeaderboardTab({
  results: { leaderboard, maxScore },
  isPublic,
}: {
  results: QuizResults;
  isPublic: boolean;
}) {
  const styles = useStyles();
  const otherEntries = leaderboard.slice(PODIUM_STEPS.length);
  return (
    <ScrollContent>
      {!isPublic && (
        <Notice
          tone="info"
          icon="eye-off-outline"
          message="Only you see this. The leaderboard is off for participants."
        />
      )}
      <Card style={styles.podium}>
        {PODIUM_STEPS.map(({ index, height }) => (
          <View key={index} style={layout.fill}>
            {leaderboard[index] && <PodiumEntry entry={leaderboard[index]} maxScore={maxScore} />}
            <View aria-hidden style={[styles.step, index === 0 && styles.firstStep, { height }]}>
              <Text variant="display" color={index === 0 ? 'onPrimary' : 'primary'} allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
          </View>
        ))}
      </Card>
      {otherEntries.length > 0 && (
        <ListGroup>
          {otherEntries.map((entry) => (
            <LeaderboardRow key={entry.rank} entry={entry} maxScore={maxScore} />
          ))}
        </ListGroup>
      )}
    </ScrollContent>
  );
}

function PodiumEntry({ entry, maxScore }: { entry: LeaderboardEntry; maxScore: number }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={describeLeaderboardEntry(entry, maxScore)} style={styles.entry}>
      {entry.rank === 1 && <Icon name="trophy" size={26} color="warningAccent" />}
      <Avatar name={entry.participantName} size={52} />
      <Text variant="label" numberOfLines={2} style={layout.centeredText}>
        {entry.participantName}
      </Text>
      <Text variant="caption" color="textMuted">
        {entry.score}/{maxScore}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  podium: { flexDirection: 'row', alignItems: 'flex-end', paddingBottom: 0 },
  entry: { alignItems: 'center', gap: 3, marginBottom: 6 },
  step: {
    alignItems: 'center',
    paddingTop: 10,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  firstStep: { backgroundColor: colors.primary },
}));
