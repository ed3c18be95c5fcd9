import { formatCount } from '@core/formatting';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { OfflineBanner } from '@/components/author/OfflineBanner';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import { ScreenFooter } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { showSuccessToast } from '@/components/common/Toast';
import { layout } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { type StoredJob, useGenerationMutations } from '@/hooks/useGeneration';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStackNavigation } from '@/navigation/routes';
import { toggleItem } from '@/utils/arrays';

import { ReviewCard } from './ReviewCard';

export function CardReview({ job, onSaved }: { job: StoredJob; onSaved(questionIds: string[]): void }) {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const { saveCards, updateJob, clearJob } = useGenerationMutations();
  const [isStartingOver, setIsStartingOver] = useState(false);
  const { cards, discardedCardIds = [] } = job;
  const keptCards = cards.filter((card) => !discardedCardIds.includes(card.id));

  const saving = useAction(async () => {
    await saveCards(job.id, keptCards);
    showSuccessToast(`${formatCount(keptCards.length, 'question')} saved.`);
    onSaved(keptCards.map((card) => card.id));
    await clearJob();
  }, 'form');

  return (
    <>
      <ScreenHeader
        title="Review questions"
        subtitle={`${keptCards.length} kept · ${discardedCardIds.length} discarded`}
        leaveButton="close"
      />
      <OfflineBanner restriction="Connect to save these questions." />
      {saving.errorMessage && (
        <Notice isBanner tone="error" icon="alert-circle" message={saving.errorMessage} />
      )}
      <ScrollView contentContainerStyle={layout.content}>
        {cards.length < job.count && (
          <Notice tone="warning" message={`Generated ${cards.length} of ${job.count}.`} />
        )}
        {job.isSourceTruncated && (
          <Notice tone="info" message="The PDF was too long to send whole, so parts of it were left out." />
        )}
        {cards.map((card) => (
          <ReviewCard
            key={card.id}
            card={card}
            isDiscarded={discardedCardIds.includes(card.id)}
            onToggle={() => updateJob({ ...job, discardedCardIds: toggleItem(discardedCardIds, card.id) })}
            onEdit={() => navigation.navigate('CardEditor', { cardId: card.id })}
          />
        ))}
      </ScrollView>
      <ScreenFooter>
        <Button
          label="Start over"
          variant="outlined"
          isDisabled={saving.isPending}
          onPress={() => setIsStartingOver(true)}
        />
        <Button
          label={`Save ${keptCards.length} to bank`}
          isDisabled={!isOnline || keptCards.length === 0}
          isBusy={saving.isPending}
          onPress={saving.run}
          style={layout.grow}
        />
      </ScreenFooter>
      {isStartingOver && (
        <ConfirmDialog
          title="Discard these questions?"
          message="None of them has been saved to your bank."
          confirmLabel="Discard all"
          isDestructive
          onConfirm={clearJob}
          onClose={() => setIsStartingOver(false)}
        />
      )}
    </>
  );
}
