import {
  getResultGreeting,
  listResultFigures,
  listResultSections,
  SCORE_ONLY_MESSAGE,
} from '@core/attempt/participantText';
import type { QuizFlow } from '@core/attempt/QuizFlow';
import type { ResultView } from '@core/attempt/view';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { GradientHeader, StatusBarBackdrop } from '@/components/common/Gradient';
import { Notice } from '@/components/common/Notice';
import { ResponseCard } from '@/components/common/ResponseCard';
import { ScreenFooter } from '@/components/common/Screen';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { Text } from '@/components/common/Text';
import { layout } from '@/constants/layout';

import { FIGURE_CARD_CLEARANCE, FigureCard } from './FigureCard';
import { ParticipantLeaderboard } from './ParticipantLeaderboard';
import { ScoreRing } from './ScoreRing';

export function QuizResult({ flow, view: { attempt, result } }: { flow: QuizFlow; view: ResultView }) {
  const sections = listResultSections(result);
  const [selectedSection, setSelectedSection] = useState(sections[0]);
  const summary = (
    <>
      <GradientHeader style={styles.header}>
        <Text
          variant="subheading"
          color="onHeader"
          numberOfLines={2}
          style={[layout.centeredText, styles.title]}
        >
          {attempt.intro.title}
        </Text>
        <ScoreRing result={result} />
        <Text role="heading" variant="display" color="onHeader" style={layout.centeredText}>
          {getResultGreeting(result.percent, attempt.participantName)}
        </Text>
      </GradientHeader>
      <View style={layout.content}>
        <FigureCard figures={listResultFigures(result)} />
        {sections.length > 1 && (
          <SegmentedTabs
            label="Result"
            segments={sections.map((section) => ({ value: section, label: section }))}
            value={selectedSection}
            onChange={setSelectedSection}
          />
        )}
        {selectedSection === 'Leaderboard' && (
          <ParticipantLeaderboard flow={flow} attemptId={attempt.id} result={result} />
        )}
        {sections.length === 0 && (
          <Notice tone="primary" icon="checkmark-done" message={SCORE_ONLY_MESSAGE} />
        )}
      </View>
    </>
  );
  return (
    <>
      <FlatList
        data={selectedSection === 'Answers' ? result.scoredResponses : null}
        keyExtractor={(response) => response.question.id}
        ListHeaderComponent={summary}
        renderItem={({ item, index }) => (
          <View style={[layout.column, styles.response]}>
            <ResponseCard response={item} index={index} />
          </View>
        )}
      />
      <StatusBarBackdrop />
      <ScreenFooter>
        {result.remainingAttemptCount !== 0 && (
          <Button
            label="Try again"
            variant="outlined"
            onPress={() => flow.leaveAttempt(attempt.participantName)}
            style={layout.fill}
          />
        )}
        <Button label="Done" onPress={() => flow.leaveAttempt()} style={layout.fill} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: FIGURE_CARD_CLEARANCE },
  title: { marginTop: 8 },
  response: { paddingBottom: 12 },
});
