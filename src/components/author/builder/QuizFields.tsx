import { formatCount } from '@core/formatting';
import { useRoute } from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { ScaleDecorator } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FieldError } from '@/components/common/FieldError';
import { IconTile } from '@/components/common/IconTile';
import { ListCell } from '@/components/common/List';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { layout } from '@/constants/layout';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { QuizFormHandle } from '@/hooks/useQuizForm';
import { useStackNavigation } from '@/navigation/routes';
import type { BankQuestion } from '@/services/offline/bank';
import { moveItem, removeAtIndex } from '@/utils/arrays';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '@/utils/quizForm';

import { QuizQuestionRow } from './QuizQuestionRow';
import { QuizSettings } from './QuizSettings';

interface Props {
  quizForm: QuizFormHandle;
  bankQuestions: BankQuestion[];
  /** Messages that appear above the fields. */
  children: ReactNode;
}

/** The builder's scrolling content. The question list is the scroll view, so that it is virtualized. */
export function QuizFields({ quizForm, bankQuestions, children }: Props) {
  const navigation = useStackNavigation();
  const builderRouteKey = useRoute().key;
  const isOnline = useIsOnline();
  const listRef = useRef<FlatList<string>>(null);
  const { form, setQuestionIds } = quizForm;
  const { questionIds } = quizForm.values;
  const { errors, submitCount } = useFormState({ control: form.control });
  const questionsById = useMemo(
    () => new Map(bankQuestions.map((question) => [question.id, question])),
    [bankQuestions],
  );
  const totalPoints = questionIds.reduce((total, id) => total + (questionsById.get(id)?.points ?? 0), 0);

  // Every error appears above the first question.
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [submitCount]);

  const header = (
    <View style={layout.cellHeader}>
      {children}
      <TextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Name your quiz"
        lengthLimit={MAX_TITLE_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <TextField
        control={form.control}
        name="description"
        label="Description"
        placeholder="Shown before the quiz starts"
        lengthLimit={MAX_DESCRIPTION_LENGTH}
        isOptional
        multiline
      />
      <View style={layout.spacedRow}>
        <Text role="heading" variant="subheading">
          {formatCount(questionIds.length, 'question')}
        </Text>
        <Badge label={formatCount(totalPoints, 'point')} tone="primary" />
      </View>
      <FieldError message={errors.questionIds?.message} />
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      <View style={layout.wrappingRow}>
        <Button
          label="Add from bank"
          icon="library-outline"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('QuestionPicker', { builderRouteKey, questionIds })}
          style={layout.grow}
        />
        <Button
          label="Write"
          icon="add"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('QuestionEditor', { builderRouteKey })}
          style={layout.grow}
        />
        <Button
          label="AI"
          icon="sparkles"
          variant="aiTonal"
          isCompact
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('Generate', { builderRouteKey })}
          style={layout.grow}
        />
      </View>
      <QuizSettings quizForm={quizForm} />
    </View>
  );

  return (
    <DraggableFlatList
      ref={listRef}
      data={questionIds}
      keyExtractor={(questionId) => questionId}
      onDragEnd={({ data }) => setQuestionIds(data)}
      activationDistance={10}
      keyboardShouldPersistTaps="handled"
      containerStyle={layout.fill}
      contentContainerStyle={layout.cellContent}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <Card style={layout.row}>
          <IconTile icon="help-circle-outline" />
          <Text color="textSecondary" style={layout.fill}>
            Pick questions from your bank, write one, or let AI draft some.
          </Text>
        </Card>
      }
      renderItem={({ item: questionId, drag }) => {
        const index = questionIds.indexOf(questionId);
        return (
          <ScaleDecorator activeScale={1.03}>
            <ListCell index={index} count={questionIds.length}>
              <QuizQuestionRow
                question={questionsById.get(questionId)}
                index={index}
                onEdit={() => navigation.navigate('QuestionEditor', { questionId, builderRouteKey })}
                onRemove={() => setQuestionIds(removeAtIndex(questionIds, index))}
                onMove={(toIndex) => setQuestionIds(moveItem(questionIds, index, toIndex))}
                onDrag={drag}
              />
            </ListCell>
          </ScaleDecorator>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ footer: { gap: 12, marginTop: 12 } });
