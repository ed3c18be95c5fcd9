import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { layout } from '@/constants/layout';
import type { FilteredBank } from '@/hooks/useBankFilter';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import type { Loadable } from '@/hooks/useDocument';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { BankQuestion } from '@/services/offline/bank';
import { EMPTY_FILTER } from '@/utils/bankSearch';

import { BankFilters } from './BankFilters';

interface Props {
  bank: FilteredBank;
  query: Loadable<unknown>;
  renderQuestion(question: BankQuestion): ReactElement;
}

/** The search field, the filter chips and the questions that match them. */
export function QuestionList({
  bank: { filter, setFilter, visibleQuestions },
  query,
  renderQuestion,
}: Props) {
  const paddingBottom = useBottomPadding();
  const isSmallScreen = useIsSmallScreen();
  const refreshProps = usePullToRefresh(query);
  return (
    <>
      <BankFilters filter={filter} onChange={setFilter} />
      <FlatList
        {...refreshProps}
        data={visibleQuestions}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.content, styles.content, { paddingBottom }]}
        renderItem={({ item }) => renderQuestion(item)}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No matching questions"
            message="Try other words, or fewer filters."
            isCompact={isSmallScreen}
          >
            <Button
              label="Clear search and filters"
              variant="outlined"
              onPress={() => setFilter(EMPTY_FILTER)}
            />
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: 10, paddingTop: 2 } });
