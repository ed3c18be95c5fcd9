import { formatCount } from '@core/formatting';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ListGroup, ListRow } from '@/components/common/List';
import { Overlay } from '@/components/common/Overlay';
import { ScreenFooter } from '@/components/common/Screen';
import { layout } from '@/constants/layout';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQuestionMutations } from '@/hooks/useQuestions';
import { useQuizzes } from '@/hooks/useQuizzes';
import { useStackNavigation } from '@/navigation/routes';

/** The actions on the selected questions. It takes the place of the tab bar. */
export function SelectionFooter({ selectedIds, onEnd }: { selectedIds: string[]; onEnd(): void }) {
  const tabNavigation = useNavigation();
  const navigation = useStackNavigation();
  const { deleteQuestions } = useQuestionMutations();
  const drafts = useQuizzes().data?.filter((quiz) => quiz.status === 'draft');
  const isDisabled = !useIsOnline() || selectedIds.length === 0;
  const [overlay, setOverlay] = useState<'delete' | 'add' | null>(null);
  const selection = formatCount(selectedIds.length, 'question');

  useAndroidBack(onEnd);
  useLayoutEffect(() => {
    tabNavigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => tabNavigation.setOptions({ tabBarStyle: undefined });
  }, [tabNavigation]);

  function addToQuiz(quizId?: string): void {
    onEnd();
    navigation.navigate('QuizBuilder', { quizId, addedQuestionIds: selectedIds });
  }

  return (
    <ScreenFooter>
      <Button
        label="Delete"
        icon="trash-outline"
        variant="dangerTonal"
        isDisabled={isDisabled}
        onPress={() => setOverlay('delete')}
      />
      <Button
        label="Add to quiz"
        icon="add"
        isDisabled={isDisabled}
        onPress={() => setOverlay('add')}
        style={layout.grow}
      />
      {overlay === 'delete' && (
        <ConfirmDialog
          title={`Delete ${selection}?`}
          message="Deleted questions also leave your drafts. Published quizzes and their results do not change."
          confirmLabel={`Delete ${selection}`}
          isDestructive
          onConfirm={() => deleteQuestions(selectedIds).then(onEnd)}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'add' && (
        <Overlay variant="sheet" title={`Add ${selection} to`} onClose={() => setOverlay(null)}>
          <ListGroup>
            <ListRow
              icon="add-circle-outline"
              label="A new quiz"
              color="primary"
              hasChevron
              onPress={addToQuiz}
            />
            {drafts?.map((quiz) => (
              <ListRow
                key={quiz.id}
                icon="create-outline"
                label={quiz.title}
                description={`Draft · ${formatCount(quiz.questionCount, 'question')}`}
                hasChevron
                onPress={() => addToQuiz(quiz.id)}
              />
            ))}
          </ListGroup>
        </Overlay>
      )}
    </ScreenFooter>
  );
}
