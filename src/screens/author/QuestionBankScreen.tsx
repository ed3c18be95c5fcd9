import { formatCount } from '@core/formatting';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddQuestionButtons, EmptyBank } from '@/components/author/bank/AddQuestionButtons';
import { QuestionCard } from '@/components/author/bank/QuestionCard';
import { QuestionList } from '@/components/author/bank/QuestionList';
import { SelectionFooter } from '@/components/author/bank/SelectionFooter';
import { SelectionHeader } from '@/components/author/bank/SelectionHeader';
import { OfflineBanner } from '@/components/author/OfflineBanner';
import { IconButton } from '@/components/common/IconButton';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { layout } from '@/constants/layout';
import { useBankFilter } from '@/hooks/useBankFilter';
import { useQuestions } from '@/hooks/useQuestions';
import { useStackNavigation } from '@/navigation/routes';
import { toggleItem } from '@/utils/arrays';

export function QuestionBankScreen() {
  const navigation = useStackNavigation();
  const query = useQuestions();
  const questions = query.data;
  const bank = useBankFilter(questions);
  // Null outside multi-select.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const hasQuestions = Boolean(questions?.length);

  function toggleSelection(questionId: string): void {
    setSelectedIds(toggleItem(selectedIds ?? [], questionId));
  }

  return (
    <Screen>
      {selectedIds ? (
        <SelectionHeader
          bank={bank}
          selectedIds={selectedIds}
          onChange={setSelectedIds}
          onLeave={() => setSelectedIds(null)}
        />
      ) : (
        <ScreenHeader title="Question bank" subtitle={questions && formatCount(questions.length, 'question')}>
          {hasQuestions && (
            <IconButton
              icon="checkbox-outline"
              label="Select questions"
              variant="outlined"
              onPress={() => setSelectedIds([])}
            />
          )}
        </ScreenHeader>
      )}
      <OfflineBanner
        restriction={selectedIds ? 'Connect to delete or add to a quiz.' : 'AI needs a connection.'}
        query={query}
      />
      {!questions && <LoadingState query={query} />}
      {questions?.length === 0 && <EmptyBank onOpen={(screenName) => navigation.navigate(screenName, {})} />}
      {hasQuestions && !selectedIds && (
        <View style={[layout.column, layout.wrappingRow, styles.actions]}>
          <AddQuestionButtons isInRow onOpen={(screenName) => navigation.navigate(screenName, {})} />
        </View>
      )}
      {hasQuestions && (
        <QuestionList
          bank={bank}
          query={query}
          renderQuestion={(question) => (
            <QuestionCard
              question={question}
              isSelected={selectedIds?.includes(question.id)}
              onPress={() =>
                selectedIds
                  ? toggleSelection(question.id)
                  : navigation.navigate('QuestionEditor', { questionId: question.id })
              }
              onLongPress={() => toggleSelection(question.id)}
            />
          )}
        />
      )}
      {selectedIds && <SelectionFooter selectedIds={selectedIds} onEnd={() => setSelectedIds(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { paddingTop: 12 } });
