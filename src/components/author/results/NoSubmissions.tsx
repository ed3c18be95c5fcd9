import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useStackNavigation } from '@/navigation/routes';

export function NoSubmissions({ quizId }: { quizId: string }) {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="people-outline"
      title="No submissions yet"
      message="Show the QR code or send the link. Scores appear here as they arrive."
    >
      <Button
        label="Share"
        icon="qr-code-outline"
        onPress={() => navigation.navigate('Share', { quizId }, { pop: true })}
      />
    </EmptyState>
  );
}
