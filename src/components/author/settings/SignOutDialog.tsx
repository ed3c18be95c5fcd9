import { formatCount } from '@core/formatting';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useAuthorData } from '@/context/AuthorDataContext';
import { useServices } from '@/context/ServicesContext';
import { useQuestionEdits } from '@/hooks/useQuestions';

const DEFAULT_MESSAGE =
  'Your saved quizzes and questions stay in your account. Their copy on this device is removed.';

export function SignOutDialog({ onClose }: { onClose(): void }) {
  const { sessionStore } = useServices();
  const { cache } = useAuthorData();
  const unsentCount = useQuestionEdits().length;
  const warnings = [
    unsentCount > 0 &&
      `${formatCount(unsentCount, 'question edit has', 'question edits have')} not been sent, and will be lost if you sign out now.`,
    cache.hasUnsavedWork() && 'Your unsaved quiz changes or AI questions will be lost.',
  ].filter(Boolean);
  return (
    <ConfirmDialog
      title="Sign out?"
      message={warnings.join(' ') || DEFAULT_MESSAGE}
      confirmLabel={warnings.length > 0 ? 'Sign out anyway' : 'Yes, sign out'}
      isDestructive={warnings.length > 0}
      onConfirm={() => sessionStore.signOut()}
      onClose={onClose}
    />
  );
}
