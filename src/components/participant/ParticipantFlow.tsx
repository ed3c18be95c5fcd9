import type { QuizFlow } from '@core/attempt/QuizFlow';
import { View } from 'react-native';

import { Brand } from '@/components/common/Brand';
import { IconButton } from '@/components/common/IconButton';
import { HeaderBar } from '@/components/common/ScreenHeader';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Skeleton } from '@/components/common/Skeleton';
import { layout } from '@/constants/layout';
import { useLeavePublicScreen } from '@/hooks/useLeavePublicScreen';
import { useFlowView } from '@/hooks/useQuizFlow';

import { QuestionStep } from './QuestionStep';
import { QuizIntro } from './QuizIntro';
import { QuizResult } from './QuizResult';
import { QuizStatus } from './QuizStatus';

/** Everything that a participant sees. Preview renders it too, with introNotice on the first step. */
export function ParticipantFlow({ flow, introNotice }: { flow: QuizFlow; introNotice?: string }) {
  const leaveScreen = useLeavePublicScreen();
  const view = useFlowView(flow);

  if (view.type === 'intro')
    return <QuizIntro flow={flow} view={view} notice={introNotice} onClose={leaveScreen} />;
  if (view.type === 'question')
    return <QuestionStep flow={flow} attempt={view.attempt} onClose={leaveScreen} />;
  if (view.type === 'result') return <QuizResult flow={flow} view={view} />;
  return (
    <>
      <HeaderBar>
        <View style={layout.spacedRow}>
          <Brand />
          <IconButton icon="close" label="Close" variant="outlined" onPress={leaveScreen} />
        </View>
      </HeaderBar>
      <ScrollContent>
        {view.type === 'status' ? <QuizStatus flow={flow} view={view} /> : <Skeleton />}
      </ScrollContent>
    </>
  );
}
