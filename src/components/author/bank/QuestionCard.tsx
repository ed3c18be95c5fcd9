import { formatCount } from '@core/formatting';
import { View } from 'react-native';

import { describeSyncState, QuestionBadges, SyncBadge } from '@/components/author/QuestionBadges';
import { Badge } from '@/components/common/Badge';
import { TouchableCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { DIFFICULTY_LABELS, QUESTION_TYPE_LABELS } from '@/constants/labels';
import { layout } from '@/constants/layout';
import { createThemedStyles } from '@/constants/theme';
import type { BankQuestion } from '@/services/offline/bank';

interface Props {
  question: BankQuestion;
  /** Undefined outside multi-select. */
  isSelected?: boolean;
  isInQuiz?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

export function QuestionCard({ question, isSelected, isInQuiz, onPress, onLongPress }: Props) {
  const styles = useStyles();
  const { stem, difficulty, type, edit } = question;
  const isSelecting = isSelected !== undefined;
  const isChecked = isInQuiz || isSelected;
  return (
    <TouchableCard
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      label={[
        stem,
        DIFFICULTY_LABELS[difficulty],
        QUESTION_TYPE_LABELS[type],
        edit && describeSyncState(edit),
      ]
        .filter(Boolean)
        .join(', ')}
      isDisabled={isInQuiz}
      onPress={onPress}
      onLongPress={onLongPress}
      accessibilityActions={onLongPress && [{ name: 'select', label: 'Select' }]}
      onAccessibilityAction={onLongPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {isSelecting && (
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={24}
          color={isSelected ? 'primary' : 'textMuted'}
        />
      )}
      <View style={[layout.fill, layout.stack]}>
        <Text variant="subheading" numberOfLines={3}>
          {stem}
        </Text>
        <View style={[layout.wrappingRow, styles.details]}>
          {isInQuiz && <Badge label="In this quiz" tone="info" />}
          {edit && <SyncBadge edit={edit} />}
          <QuestionBadges question={question} />
          {question.origin === 'ai' && <Badge label="AI" tone="ai" icon="sparkles" />}
          <Text variant="caption" color="textMuted" numberOfLines={1} style={layout.fill}>
            {question.tags.map((tag) => `#${tag}`).join(' ')}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatCount(question.points, 'pt')}
          </Text>
        </View>
      </View>
    </TouchableCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  selected: { borderColor: colors.accent },
  details: { gap: 5 },
}));
