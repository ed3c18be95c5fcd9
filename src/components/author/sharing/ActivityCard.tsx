import { View } from 'react-native';

import { TouchableCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';
import { useQuizActivity } from '@/hooks/useQuizzes';

export function ActivityCard({ quizId, onPress }: { quizId: string; onPress(): void }) {
  const { data: activity, error } = useQuizActivity(quizId);
  const title = activity
    ? `${activity.startedCount} started · ${activity.submittedCount} submitted`
    : 'Live count';
  return (
    <TouchableCard label={`${title}. See results`} onPress={onPress} style={layout.row}>
      <IconTile icon={error ? 'cloud-offline-outline' : 'people-outline'} tone={error ? 'warning' : 'info'} />
      <View style={layout.fill}>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="textMuted">
          {error ? 'Updates when you are connected' : 'See results'}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </TouchableCard>
  );
}
