import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ParticipantFlow } from '@/components/participant/ParticipantFlow';
import { usePreviewFlow } from '@/hooks/useQuizFlow';
import { useQuizDetail } from '@/hooks/useQuizzes';
import type { ScreenProps } from '@/navigation/routes';
import { createQuizFormValues, describeBankChanges, type QuizFormValues } from '@/utils/quizForm';

const PREVIEW_NOTICE = 'This is a preview. Your answers are not recorded.';

export function QuizPreviewScreen({ route: { params } }: ScreenProps<'QuizPreview'>) {
  return (
    <Screen>
      {'values' in params ? (
        <Preview values={params.values} notice={PREVIEW_NOTICE} />
      ) : (
        <SavedQuizPreview quizId={params.quizId} />
      )}
    </Screen>
  );
}

function SavedQuizPreview({ quizId }: { quizId: string }) {
  const query = useQuizDetail(quizId);
  const quiz = query.data;
  if (quiz)
    return (
      <Preview
        values={createQuizFormValues(quiz.id, quiz)}
        notice={`${PREVIEW_NOTICE} ${describeBankChanges(quiz) ?? ''}`}
      />
    );
  return (
    <>
      <ScreenHeader title="Preview" leaveButton="close" />
      <LoadingState query={query} />
    </>
  );
}

function Preview({ values, notice }: { values: QuizFormValues; notice: string }) {
  return <ParticipantFlow flow={usePreviewFlow(values)} introNotice={notice} />;
}
