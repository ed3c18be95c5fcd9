import { EMPTY_ANSWER } from '@core/attempt/answers';
import { ANSWER_INSTRUCTIONS } from '@core/attempt/participantText';
import type { QuizFlow } from '@core/attempt/QuizFlow';
import type { SavedAttempt } from '@core/attempt/savedAttempt';
import { formatCount } from '@core/formatting';
import { MOTION_DURATION_MS } from '@core/tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { FormScrollView } from '@/components/common/FormScrollView';
import { IconCaption } from '@/components/common/IconCaption';
import { ScreenFooter } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AnswerInput } from './AnswerInput';
import { QuestionHeader } from './QuestionHeader';
import { SubmitSheet } from './SubmitSheet';

export function QuestionStep({
  flow,
  attempt,
  onClose,
}: {
  flow: QuizFlow;
  attempt: SavedAttempt;
  onClose(): void;
}) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { questions, questionIndex } = attempt;
  const question = questions[questionIndex];
  const isLastQuestion = questionIndex === questions.length - 1;
  useAnnouncement(question.stem);

  function handleNext(): void {
    if (isLastQuestion) setIsConfirming(true);
    else flow.showQuestion(questionIndex + 1);
  }

  return (
    <>
      <QuestionHeader flow={flow} attempt={attempt} onSubmit={() => setIsConfirming(true)} />
      <FormScrollView key={question.id}>
        <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.question}>
          <View style={layout.wrappingRow}>
            <Badge label={ANSWER_INSTRUCTIONS[question.type]} tone="primary" />
            <Badge label={formatCount(question.points, 'point')} />
          </View>
          <Text role="heading" variant="stem" style={styles.stem}>
            {question.stem}
          </Text>
          <AnswerInput
            question={question}
            answer={attempt.answers[question.id] ?? EMPTY_ANSWER}
            onChange={(answer) => flow.saveAnswer(question.id, answer)}
            onNext={handleNext}
          />
        </Animated.View>
        <IconCaption icon="checkmark-done" text="Answers are saved on this device" />
      </FormScrollView>
      <ScreenFooter>
        {questionIndex === 0 ? (
          <Button label="Leave" icon="close" variant="outlined" onPress={onClose} />
        ) : (
          <Button
            label="Back"
            icon="chevron-back"
            variant="outlined"
            onPress={() => flow.showQuestion(questionIndex - 1)}
          />
        )}
        <Button label={isLastQuestion ? 'Submit' : 'Next'} onPress={handleNext} style={layout.grow} />
      </ScreenFooter>
      {isConfirming && <SubmitSheet flow={flow} attempt={attempt} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, gap: 12, paddingTop: 10 },
  stem: { marginBottom: 8 },
});
