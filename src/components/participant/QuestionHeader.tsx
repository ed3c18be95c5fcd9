import { isLastMinute, LAST_MINUTE_WARNING } from '@core/attempt/participantText';
import type { QuizFlow } from '@core/attempt/QuizFlow';
import type { SavedAttempt } from '@core/attempt/savedAttempt';
import { formatCountdown } from '@core/formatting';
import { radii, sizes } from '@core/tokens';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { HeaderBar } from '@/components/common/ScreenHeader';
import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';
import { createThemedStyles } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function QuestionHeader({
  flow,
  attempt,
  onSubmit,
}: {
  flow: QuizFlow;
  attempt: SavedAttempt;
  onSubmit(): void;
}) {
  const styles = useStyles();
  const remainingSeconds = useSyncExternalStore(flow.subscribeToCountdown, flow.getRemainingSeconds);
  const questionNumber = attempt.questionIndex + 1;
  const questionCount = attempt.questions.length;
  const isUrgent = isLastMinute(remainingSeconds);
  const timerColor = isUrgent ? 'error' : 'textSecondary';
  return (
    <HeaderBar>
      <View style={[layout.row, styles.row]}>
        <View style={layout.fill}>
          <Text variant="label">
            Question {questionNumber} of {questionCount}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {attempt.intro.title}
          </Text>
        </View>
        {remainingSeconds !== null && (
          <View accessible role="timer" style={[styles.timer, isUrgent && styles.urgent]}>
            <Icon name="time-outline" size={17} color={timerColor} />
            <Text variant="subheading" color={timerColor} maxFontSizeMultiplier={1.3} style={styles.digits}>
              {formatCountdown(remainingSeconds)}
            </Text>
          </View>
        )}
        {questionNumber < questionCount && (
          <Button label="Submit" variant="tonal" isCompact onPress={onSubmit} />
        )}
      </View>
      <ProgressBar label="Progress" fraction={questionNumber / questionCount} />
      {isUrgent && <LastMinuteWarning />}
    </HeaderBar>
  );
}

function LastMinuteWarning() {
  useAnnouncement(LAST_MINUTE_WARNING);
  return <Notice tone="warning" icon="time-outline" message={LAST_MINUTE_WARNING} />;
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: sizes.touchTarget },
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
  urgent: { borderColor: colors.error, backgroundColor: colors.errorContainer },
  digits: { fontVariant: ['tabular-nums'] },
}));
