import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ScrollContent } from '@/components/common/ScrollContent';
import { layout } from '@/constants/layout';
import { useIsOnline } from '@/hooks/useIsOnline';

interface Props {
  onOpen(screenName: 'QuestionEditor' | 'Generate'): void;
}

export function AddQuestionButtons({ onOpen, isInRow }: Props & { isInRow?: boolean }) {
  const isOnline = useIsOnline();
  return (
    <>
      <Button
        label="Add question"
        icon="add"
        isCompact={isInRow}
        onPress={() => onOpen('QuestionEditor')}
        style={isInRow && layout.grow}
      />
      <Button
        label="Generate with AI"
        icon="sparkles"
        variant="aiTonal"
        isCompact={isInRow}
        isDisabled={!isOnline}
        onPress={() => onOpen('Generate')}
        style={isInRow && layout.grow}
      />
    </>
  );
}

export function EmptyBank({ onOpen }: Props) {
  return (
    <ScrollContent>
      <EmptyState
        icon="library-outline"
        title="No questions yet"
        message="Write your own, or let AI draft some from a topic, a PDF or a photo."
      >
        <AddQuestionButtons onOpen={onOpen} />
      </EmptyState>
    </ScrollContent>
  );
}
