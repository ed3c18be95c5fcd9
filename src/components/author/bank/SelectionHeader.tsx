import { Button } from '@/components/common/Button';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { FilteredBank } from '@/hooks/useBankFilter';

interface Props {
  bank: FilteredBank;
  selectedIds: string[];
  /** Questions that cannot be selected. */
  excludedIds?: string[];
  onChange(selectedIds: string[]): void;
  onLeave?(): void;
}

export function SelectionHeader({ bank, selectedIds, excludedIds, onChange, onLeave }: Props) {
  function selectAllVisible(): void {
    const visibleIds = bank.visibleQuestions
      .map((question) => question.id)
      .filter((id) => !excludedIds?.includes(id));
    onChange([...new Set([...selectedIds, ...visibleIds])]);
  }

  return (
    <ScreenHeader title={`${selectedIds.length} selected`} leaveButton="close" onLeave={onLeave}>
      <Button
        label="Select all visible"
        variant="tonal"
        isCompact
        isDisabled={bank.visibleQuestions.length === 0}
        onPress={selectAllVisible}
      />
    </ScreenHeader>
  );
}
