import type { QuizSummary } from '@core/api/generated';
import { pluralize } from '@core/formatting';
import { fixedColors, radii, sizes } from '@core/tokens';
import { StyleSheet, View } from 'react-native';

import { GradientHeader } from '@/components/common/Gradient';
import { HeaderFigure } from '@/components/common/HeaderFigure';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { layout } from '@/constants/layout';

interface Props {
  organization: string | null;
  quizzes: QuizSummary[];
  questionCount: number | undefined;
  onJoin(): void;
}

export function DashboardHeader({ organization, quizzes, questionCount, onJoin }: Props) {
  const submissionCount = quizzes.reduce((total, quiz) => total + quiz.submissionCount, 0);
  return (
    <GradientHeader style={styles.header}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="label" color="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {organization ?? 'Welcome'}
          </Text>
          <Text role="heading" variant="display" color="onHeader" maxFontSizeMultiplier={1.3}>
            Your quizzes
          </Text>
        </View>
        <Touchable label="Join a quiz" onPress={onJoin} style={[layout.row, styles.join]}>
          <Icon name="keypad" size={16} color="onHeader" />
          <Text variant="label" color="onHeader" maxFontSizeMultiplier={1.3}>
            Join
          </Text>
        </Touchable>
      </View>
      {quizzes.length > 0 && (
        <View style={layout.row}>
          <HeaderFigure count={quizzes.length} label={pluralize(quizzes.length, 'Quiz', 'Quizzes')} />
          <HeaderFigure count={submissionCount} label={pluralize(submissionCount, 'Submission')} />
          <HeaderFigure count={questionCount} label={pluralize(questionCount ?? 0, 'Question')} />
        </View>
      )}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 16, borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
  join: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: fixedColors.headerTile,
  },
});
