import { isAnswered } from '@core/attempt/answers';
import { describeUnanswered } from '@core/attempt/participantText';
import type { QuizFlow } from '@core/attempt/QuizFlow';
import type { SavedAttempt } from '@core/attempt/savedAttempt';
import { radii, sizes } from '@core/tokens';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Overlay } from '@/components/common/Overlay';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { createThemedStyles } from '@/constants/theme';

export function SubmitSheet({
  flow,
  attempt,
  onClose,
}: {
  flow: QuizFlow;
  attempt: SavedAttempt;
  onClose(): void;
}) {
  const styles = useStyles();

  function returnToQuestion(index: number): void {
    flow.showQuestion(index);
    onClose();
  }

  return (
    <Overlay variant="sheet" title="Submit your answers?" onClose={onClose}>
      <Text color="textSecondary">{describeUnanswered(attempt)}</Text>
      <ScrollView nestedScrollEnabled style={styles.viewport} contentContainerStyle={styles.grid}>
        {attempt.questions.map((question, index) => {
          const state = isAnswered(attempt.answers[question.id]) ? 'answered' : 'unanswered';
          return (
            <View key={question.id} style={styles.cell}>
              <Touchable
                label={`Question ${index + 1}, ${state}`}
                onPress={() => returnToQuestion(index)}
                style={[styles.number, styles[state]]}
              >
                <Text
                  variant="subheading"
                  color={state === 'answered' ? 'primary' : 'warning'}
                  maxFontSizeMultiplier={1.4}
                >
                  {index + 1}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </ScrollView>
      <Button label="Submit" onPress={() => flow.submitAnswers()} />
      <Button label="Keep working" variant="outlined" onPress={onClose} />
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { maxHeight: 252, margin: -4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '20%', padding: 4 },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button,
    borderRadius: radii.control,
  },
  answered: { backgroundColor: colors.primaryContainer },
  unanswered: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.warning,
    backgroundColor: colors.warningContainer,
  },
}));
