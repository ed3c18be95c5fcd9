import { Screen } from '@/components/common/Screen';
import { ParticipantFlow } from '@/components/participant/ParticipantFlow';
import { useQuizFlow } from '@/hooks/useQuizFlow';
import type { ScreenProps } from '@/navigation/routes';

export function TakeQuizScreen({ route: { params } }: ScreenProps<'TakeQuiz'>) {
  // A second link changes the params of this route, and needs a new flow.
  return <TakeQuiz key={params.shareCode} shareCode={params.shareCode} />;
}

function TakeQuiz({ shareCode }: { shareCode: string }) {
  const flow = useQuizFlow(shareCode);
  return (
    <Screen>
      <ParticipantFlow flow={flow} />
    </Screen>
  );
}
