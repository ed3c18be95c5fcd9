import type { QuizStatus, QuizSummary } from '@core/api/generated';
import { radii } from '@core/tokens';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { listChoices, QUIZ_STATUS_LABELS } from '@/constants/labels';
import { layout } from '@/constants/layout';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import type { Loadable } from '@/hooks/useDocument';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useStackNavigation } from '@/navigation/routes';

import { QuizCard } from './QuizCard';
import { QuizMenu } from './QuizMenu';

const NEW_QUIZ_BUTTON_CLEARANCE = 64;

const EMPTY_TABS = {
  draft: { icon: 'create-outline', title: 'No drafts', message: 'A quiz waits here until you publish it.' },
  published: {
    icon: 'qr-code-outline',
    title: 'Nothing is published',
    message: 'Publish a draft to get its QR code and link.',
  },
  closed: {
    icon: 'lock-closed-outline',
    title: 'No closed quizzes',
    message: 'Close a quiz to stop new answers. Its results stay.',
  },
} as const;

export function QuizList({ quizzes, query }: { quizzes: QuizSummary[]; query: Loadable<unknown> }) {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const bottomPadding = useBottomPadding();
  const isSmallScreen = useIsSmallScreen();
  const refreshProps = usePullToRefresh(query);
  const [chosenStatus, setChosenStatus] = useState<QuizStatus>();
  const [menuQuiz, setMenuQuiz] = useState<QuizSummary | null>(null);
  // Until the author chooses a tab, show the one with the quiz that they edited last.
  const status = chosenStatus ?? quizzes[0].status;
  const segments = listChoices(QUIZ_STATUS_LABELS).map((choice) => ({
    ...choice,
    count: quizzes.filter((quiz) => quiz.status === choice.value).length,
  }));

  function openMenu(quiz: QuizSummary): void {
    setChosenStatus(status);
    setMenuQuiz(quiz);
  }

  function openBuilder(quizId?: string): void {
    setChosenStatus(quizId ? status : undefined);
    navigation.navigate('QuizBuilder', { quizId });
  }

  return (
    <>
      <View style={[layout.column, styles.tabs]}>
        <SegmentedTabs label="Quiz status" segments={segments} value={status} onChange={setChosenStatus} />
      </View>
      <FlatList
        {...refreshProps}
        key={status}
        data={quizzes.filter((quiz) => quiz.status === status)}
        contentContainerStyle={[layout.content, { paddingBottom: bottomPadding + NEW_QUIZ_BUTTON_CLEARANCE }]}
        ListEmptyComponent={<EmptyState {...EMPTY_TABS[status]} isCompact={isSmallScreen} />}
        renderItem={({ item: quiz }) => (
          <QuizCard
            quiz={quiz}
            onOpen={() =>
              status === 'draft' ? openBuilder(quiz.id) : navigation.navigate('Results', { quizId: quiz.id })
            }
            onShare={() => navigation.navigate('Share', { quizId: quiz.id })}
            onOpenMenu={() => openMenu(quiz)}
          />
        )}
      />
      <View style={[layout.column, styles.buttonRow, { bottom: bottomPadding }]}>
        <Card isRaised style={styles.buttonCard}>
          <Button
            label="New quiz"
            icon="add"
            isDisabled={!isOnline}
            onPress={openBuilder}
            style={styles.button}
          />
        </Card>
      </View>
      {menuQuiz && <QuizMenu quiz={menuQuiz} onClose={() => setMenuQuiz(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingTop: 12 },
  buttonRow: { position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none' },
  // An opaque backing, because the disabled button is translucent.
  buttonCard: { padding: 0, borderWidth: 0 },
  button: { minHeight: 52, paddingHorizontal: 18, borderRadius: radii.raisedCard },
});
