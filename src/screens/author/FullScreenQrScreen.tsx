import { FullScreenQr } from '@/components/author/sharing/FullScreenQr';
import { SharedQuizScreen } from '@/components/author/sharing/SharedQuizScreen';
import type { ScreenProps } from '@/navigation/routes';

export function FullScreenQrScreen({ route }: ScreenProps<'FullScreenQr'>) {
  return (
    <SharedQuizScreen quizId={route.params.quizId}>{(quiz) => <FullScreenQr quiz={quiz} />}</SharedQuizScreen>
  );
}
