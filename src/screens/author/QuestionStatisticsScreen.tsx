import { AnswerCounts } from '@/components/author/results/AnswerCounts';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { QUESTION_TYPE_LABELS } from '@/constants/labels';
import { useQuestionStatistics } from '@/hooks/useResults';
import type { ScreenProps } from '@/navigation/routes';

export function QuestionStatisticsScreen({ route: { params } }: ScreenProps<'QuestionStatistics'>) {
  const query = useQuestionStatistics(params.quizId, params.questionId);
  const statistics = query.data;
  return (
    <Screen>
      <ScreenHeader
        title="How people answered"
        subtitle={statistics && QUESTION_TYPE_LABELS[statistics.question.type]}
        leaveButton="back"
      />
      {statistics ? <AnswerCounts statistics={statistics} /> : <LoadingState query={query} />}
    </Screen>
  );
}
