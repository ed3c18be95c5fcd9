import { QuizBuilder } from '@/components/author/builder/QuizBuilder';
import { OfflineBanner } from '@/components/author/OfflineBanner';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useQuestions } from '@/hooks/useQuestions';
import { useQuizDetail } from '@/hooks/useQuizzes';
import type { ScreenProps } from '@/navigation/routes';

export function QuizBuilderScreen({ route }: ScreenProps<'QuizBuilder'>) {
  const { quizId, addedQuestionIds } = route.params;
  const bankQuery = useQuestions();
  const quizQuery = useQuizDetail(quizId);

  if (!bankQuery.data || (quizId && !quizQuery.data)) {
    return (
      <Screen>
        <ScreenHeader title={quizId ? 'Edit quiz' : 'New quiz'} leaveButton="back" />
        <OfflineBanner restriction="Connect to edit this quiz. Any unsaved changes are kept." />
        <LoadingState query={bankQuery.data ? quizQuery : bankQuery} />
      </Screen>
    );
  }
  return (
    <Screen>
      <QuizBuilder quiz={quizQuery.data} bankQuestions={bankQuery.data} addedQuestionIds={addedQuestionIds} />
    </Screen>
  );
}
