import { FlyerPanel } from '@/components/author/sharing/FlyerPanel';
import { SharedQuizScreen } from '@/components/author/sharing/SharedQuizScreen';
import type { ScreenProps } from '@/navigation/routes';

export function FlyerScreen({ route }: ScreenProps<'Flyer'>) {
  return (
    <SharedQuizScreen quizId={route.params.quizId}>{(quiz) => <FlyerPanel quiz={quiz} />}</SharedQuizScreen>
  );
}
