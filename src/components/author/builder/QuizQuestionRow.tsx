import { formatCount } from '@core/formatting';
import { sizes } from '@core/tokens';
import { Pressable, StyleSheet, View } from 'react-native';

import { SyncBadge } from '@/components/author/QuestionBadges';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { QUESTION_TYPE_LABELS } from '@/constants/labels';
import { layout } from '@/constants/layout';
import type { BankQuestion } from '@/services/offline/bank';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface Props {
  /** Undefined if the question has been deleted from the bank. */
  question: BankQuestion | undefined;
  index: number;
  onEdit(): void;
  onRemove(): void;
  onMove(toIndex: number): void;
  onDrag(): void;
}

export function QuizQuestionRow({ question, index, onEdit, onRemove, onMove, onDrag }: Props) {
  const title = `${index + 1}. ${question?.stem ?? 'No longer in your bank'}`;
  return (
    <View style={styles.row}>
      {/* Screen readers use the move actions instead. */}
      <Pressable aria-hidden tabIndex={-1} delayLongPress={80} onLongPress={onDrag} style={styles.handle}>
        <Icon name="reorder-two" />
      </Pressable>
      <Touchable
        label={title}
        accessibilityHint="Edits the question"
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={(event) =>
          onMove(event.nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
        }
        isDisabled={!question}
        onPress={onEdit}
        onLongPress={onDrag}
        style={styles.summary}
      >
        <Text variant="label" color={question ? 'text' : 'error'} numberOfLines={2}>
          {title}
        </Text>
        {question && (
          <View style={layout.wrappingRow}>
            <Text variant="caption" color="textMuted">
              {QUESTION_TYPE_LABELS[question.type]} · {formatCount(question.points, 'pt')}
            </Text>
            {question.edit && <SyncBadge edit={question.edit} />}
          </View>
        )}
      </Touchable>
      <IconButton icon="remove-circle-outline" label={`Remove question ${index + 1}`} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  handle: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', width: sizes.touchTarget },
  summary: { flex: 1, justifyContent: 'center', gap: 2, minHeight: 56, paddingVertical: 8 },
});
