import { formatCount } from '@core/formatting';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useServices } from '@/context/ServicesContext';
import { useQuestionEdits } from '@/hooks/useQuestions';

export function SignOutDialog({ onClose }: { onClose(): void }) {
  const { sessionStore } = useServices();
  const unsentCount = useQuestionEdits().length;
  const message =
    unsentCount > 0
      ? `${formatCount(unsentCount, 'question edit has', 'question edits have')} not been sent, and will be lost if you sign out now.`
      : 'Your saved quizzes and questions stay in your account. Their copy on this device is removed.';
  return (
    <ConfirmDialog
      title="Sign out?"
      message={message}
      confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Yes, sign out'}
      isDestructive={unsentCount > 0}
      onConfirm={() => sessionStore.signOut()}
      onClose={onClose}
    />
  );
}
