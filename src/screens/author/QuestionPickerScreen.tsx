import { formatCount } from '@core/formatting';
import { useState } from 'react';

import { EmptyBank } from '@/components/author/bank/AddQuestionButtons';
import { QuestionCard } from '@/components/author/bank/QuestionCard';
import { QuestionList } from '@/components/author/bank/QuestionList';
import { SelectionHeader } from '@/components/author/bank/SelectionHeader';
import { Button } from '@/components/common/Button';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { layout } from '@/constants/layout';
import { useAddToBuilder } from '@/hooks/useAddToBuilder';
import { useBankFilter } from '@/hooks/useBankFilter';
import { useQuestions } from '@/hooks/useQuestions';
import type { ScreenProps } from '@/navigation/routes';
import { toggleItem } from '@/utils/arrays';

/** The question bank in pick mode. The builder has already loaded the bank. */
export function QuestionPickerScreen({ navigation, route }: ScreenProps<'QuestionPicker'>) {
  const { builderRouteKey, questionIds } = route.params;
  const addToBuilder = useAddToBuilder(builderRouteKey);
  const query = useQuestions();
  const bank = useBankFilter(query.data);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function addSelection(): void {
    addToBuilder(selectedIds);
    navigation.goBack();
  }

  if (!query.data?.length) {
    return (
      <Screen>
        <ScreenHeader title="Add from bank" leaveButton="close" />
        <EmptyBank onOpen={(screenName) => navigation.replace(screenName, { builderRouteKey })} />
      </Screen>
    );
  }
  return (
    <Screen>
      <SelectionHeader
        bank={bank}
        selectedIds={selectedIds}
        excludedIds={questionIds}
        onChange={setSelectedIds}
      />
      <QuestionList
        bank={bank}
        query={query}
        renderQuestion={(question) => (
          <QuestionCard
            question={question}
            isSelected={selectedIds.includes(question.id)}
            isInQuiz={questionIds.includes(question.id)}
            onPress={() => setSelectedIds(toggleItem(selectedIds, question.id))}
          />
        )}
      />
      <ScreenFooter>
        <Button
          label={
            selectedIds.length > 0
              ? `Add ${formatCount(selectedIds.length, 'question')}`
              : 'Choose questions to add'
          }
          isDisabled={selectedIds.length === 0}
          onPress={addSelection}
          style={layout.grow}
        />
      </ScreenFooter>
    </Screen>
  );
}
