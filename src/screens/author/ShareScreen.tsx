import { SharedQuizScreen } from '@/components/author/sharing/SharedQuizScreen';
import { SharePanel } from '@/components/author/sharing/SharePanel';
import type { ScreenProps } from '@/navigation/routes';

export function ShareScreen({ route }: ScreenProps<'Share'>) {
  return (
    <SharedQuizScreen quizId={route.params.quizId}>{(quiz) => <SharePanel quiz={quiz} />}</SharedQuizScreen>
  );
}
