import type { QuestionStatistics } from '@core/api/generated';
import { sizes } from '@core/tokens';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/List';
import { ProgressBar } from '@/components/common/ProgressBar';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';

import { StatCard } from './StatCard';

export function AnswerCounts({
  statistics: { question, answers, percentCorrect, skippedCount, submissionCount },
}: {
  statistics: QuestionStatistics;
}) {
  const isShortAnswer = question.type === 'short_answer';
  return (
    <ScrollContent>
      <Text variant="heading">{question.stem}</Text>
      {isShortAnswer && <Text color="textSecondary">Accepted: {question.acceptedAnswers.join(' or ')}</Text>}
      <View style={layout.wrappingRow}>
        <StatCard icon="checkmark" tone="primary" label="Correct" value={`${percentCorrect ?? 0}%`} />
        <StatCard
          icon="play-skip-forward-outline"
          tone="warning"
          label="Skipped"
          value={String(skippedCount)}
        />
      </View>
      {answers.length > 0 && (
        <>
          <Text role="heading" variant="subheading">
            {isShortAnswer ? 'Commonest answers' : 'How many chose each option'}
          </Text>
          <ListGroup>
            {answers.map(({ text, isCorrect, count }) => (
              <View
                key={text}
                accessible
                aria-label={`${text}, ${isCorrect ? 'correct' : 'wrong'}, ${count} of ${submissionCount}`}
                style={styles.answer}
              >
                <View style={layout.row}>
                  <Icon
                    name={isCorrect ? 'checkmark-circle' : 'close-circle-outline'}
                    color={isCorrect ? 'primary' : 'textMuted'}
                  />
                  <Text style={layout.fill}>{text}</Text>
                  <Text variant="subheading">{count}</Text>
                </View>
                <ProgressBar
                  label="Share of submissions"
                  fraction={count / Math.max(1, submissionCount)}
                  color={isCorrect ? 'accent' : 'textMuted'}
                />
              </View>
            ))}
          </ListGroup>
        </>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ answer: { gap: 8, padding: sizes.cardPadding } });
