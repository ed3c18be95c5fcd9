import type { Card as GeneratedCard } from '@core/api/generated';
import { View } from 'react-native';

import { CorrectMark } from '@/components/author/editor/OptionsField';
import { QuestionBadges } from '@/components/author/QuestionBadges';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { type Segment, SegmentedTabs } from '@/components/common/SegmentedTabs';
import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';
import { createThemedStyles, fonts } from '@/constants/theme';

const DECISION_SEGMENTS: Segment<'keep' | 'discard'>[] = [
  { value: 'keep', label: 'Keep', icon: 'checkmark' },
  { value: 'discard', label: 'Discard' },
];

interface Props {
  card: GeneratedCard;
  isDiscarded: boolean;
  onToggle(): void;
  onEdit(): void;
}

export function ReviewCard({ card, isDiscarded, onToggle, onEdit }: Props) {
  const styles = useStyles();
  if (isDiscarded) {
    return (
      <Card style={[layout.row, styles.discarded]}>
        <Text color="textSecondary" numberOfLines={2} style={styles.discardedStem}>
          {card.stem}
        </Text>
        <Button label="Restore" icon="arrow-undo-outline" variant="outlined" isCompact onPress={onToggle} />
      </Card>
    );
  }
  const answers = [...card.options, ...card.acceptedAnswers.map((text) => ({ text, isCorrect: true }))];
  return (
    <Card>
      <View style={[layout.spacedRow, styles.header]}>
        <View style={[layout.wrappingRow, layout.shrink]}>
          <QuestionBadges question={card} />
        </View>
        <IconButton icon="create-outline" label={`Edit ${card.stem}`} onPress={onEdit} />
      </View>
      <Text variant="subheading">{card.stem}</Text>
      {answers.map(({ text, isCorrect }, index) => (
        <View key={index} accessible aria-label={isCorrect ? `${text}, correct` : text} style={layout.row}>
          <CorrectMark isCorrect={isCorrect} />
          <Text
            color={isCorrect ? 'text' : 'textSecondary'}
            style={[layout.fill, isCorrect && styles.correctText]}
          >
            {text}
          </Text>
        </View>
      ))}
      {card.explanation ? (
        <Text variant="caption" color="textMuted">
          {card.explanation}
        </Text>
      ) : null}
      <SegmentedTabs
        label="Keep or discard"
        segments={DECISION_SEGMENTS}
        value="keep"
        onChange={(decision) => decision === 'discard' && onToggle()}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { marginVertical: -8, marginRight: -8 },
  correctText: { fontFamily: fonts.semiBold },
  discarded: { paddingVertical: 8, backgroundColor: colors.surfaceMuted },
  discardedStem: { flex: 1, textDecorationLine: 'line-through' },
}));
