import { useMemo, useState } from 'react';

import type { BankQuestion } from '@/services/offline/bank';
import { type BankFilter, buildSearchIndex, EMPTY_FILTER, filterQuestions } from '@/utils/bankSearch';

export interface FilteredBank {
  filter: BankFilter;
  setFilter(filter: BankFilter): void;
  visibleQuestions: BankQuestion[];
}

export function useBankFilter(questions: BankQuestion[] | undefined): FilteredBank {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const index = useMemo(() => buildSearchIndex(questions ?? []), [questions]);
  const visibleQuestions = useMemo(() => filterQuestions(index, filter), [index, filter]);
  return { filter, setFilter, visibleQuestions };
}
