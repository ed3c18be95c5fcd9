import type { QuestionPerformance, QuizResults } from '@core/api/generated';
import { sizes } from '@core/tokens';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { SortChip } from '@/components/common/ChoiceSheet';
import { Icon } from '@/components/common/Icon';
import { ListCell } from '@/components/common/List';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { listChoices } from '@/constants/labels';
import { layout } from '@/constants/layout';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useStackNavigation } from '@/navigation/routes';
import { getPercentTone } from '@/utils/resultText';

import { DistributionChart } from './DistributionChart';
import { StatCard } from './StatCard';

const ORDER_CHOICES = listChoices({ quiz: 'Quiz order', hardest: 'Hardest first' });
const BAR_COLORS = { primary: 'accent', warning: 'warningAccent', error: 'error' } as const;

export function PerformanceTab({ quizId, results }: { quizId: string; results: QuizResults }) {
  const navigation = useStackNavigation();
  const paddingBottom = useBottomPadding();
  const [order, setOrder] = useState<'quiz' | 'hardest'>('quiz');
  const questions = results.questions.map((question, index) => ({
    ...question,
    number: index + 1,
    percentCorrect: question.percentCorrect ?? 0,
  }));
  if (order === 'hardest') questions.sort((first, second) => first.percentCorrect - second.percentCorrect);

  const header = (
    <View style={layout.cellHeader}>
      <View style={layout.wrappingRow}>
        <StatCard
          icon="analytics-outline"
          tone="primary"
          label="Average"
          value={`${results.averagePercent}%`}
        />
        <StatCard icon="git-commit-outline" tone="info" label="Median" value={`${results.medianPercent}%`} />
        <StatCard icon="arrow-up" tone="ai" label="Highest" value={`${results.highestPercent}%`} />
        <StatCard icon="arrow-down" tone="warning" label="Lowest" value={`${results.lowestPercent}%`} />
      </View>
      <Card>
        <Text role="heading" variant="subheading">
          Score distribution
        </Text>
        <DistributionChart binCounts={results.scoreDistribution} />
      </Card>
      <View style={layout.spacedRow}>
        <Text role="heading" variant="subheading" style={layout.shrink}>
          Correct by question
        </Text>
        <SortChip title="Order questions" choices={ORDER_CHOICES} value={order} onChange={setOrder} />
      </View>
    </View>
  );
  return (
    <FlatList
      data={questions}
      keyExtractor={(question) => question.questionId}
      contentContainerStyle={[layout.cellContent, { paddingBottom }]}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <ListCell index={index} count={questions.length}>
          <QuestionRow
            {...item}
            onPress={() => navigation.navigate('QuestionStatistics', { quizId, questionId: item.questionId })}
          />
        </ListCell>
      )}
    />
  );
}

function QuestionRow({
  number,
  stem,
  percentCorrect,
  onPress,
}: QuestionPerformance & { number: number; percentCorrect: number; onPress(): void }) {
  return (
    <Touchable
      label={`${number}. ${stem}, ${percentCorrect}% correct`}
      onPress={onPress}
      style={styles.question}
    >
      <View style={layout.row}>
        <Text numberOfLines={2} style={layout.fill}>
          {number}. {stem}
        </Text>
        <Text variant="label">{percentCorrect}%</Text>
        <Icon name="chevron-forward" size={16} />
      </View>
      <ProgressBar
        label="Correct"
        fraction={percentCorrect / 100}
        color={BAR_COLORS[getPercentTone(percentCorrect)]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ question: { gap: 6, padding: sizes.cardPadding } });
