import type { QuizDetail } from '@core/api/generated';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useAuthorData } from '@/context/AuthorDataContext';
import { useDevice } from '@/context/ServicesContext';
import { createQuizFormValues, quizFormSchema, type QuizFormValues } from '@/utils/quizForm';

export interface QuizFormHandle {
  form: UseFormReturn<QuizFormValues>;
  values: QuizFormValues;
  hasChanges: boolean;
  /** Whether the form opened with changes that an earlier visit left unsaved. */
  isRestored: boolean;
  setQuestionIds(questionIds: string[]): void;
  revertChanges(): void;
  /** Makes the form the unchanged form of quizId, which its values have been saved to. */
  markSaved(quizId: string): Promise<void>;
  /** Removes the unsaved form from the device. */
  deleteStoredForm(): Promise<void>;
}

/** The builder's form. Each change is stored on the device until it is saved or discarded. */
export function useQuizForm(
  quiz: QuizDetail | undefined,
  addedQuestionIds: string[] | undefined,
): QuizFormHandle {
  const { generateId } = useDevice();
  const { cache } = useAuthorData();
  const [savedQuizId, setSavedQuizId] = useState(quiz?.id);
  const documentKey = `quizForm:${savedQuizId ?? 'new'}` as const;
  const [savedValues, setSavedValues] = useState(() => createQuizFormValues(quiz?.id ?? generateId(), quiz));
  const [storedValues, setStoredValues] = useState(() => cache.getDocument(documentKey));
  // The stored id is not reused: a save whose response was lost may have given it to a live quiz.
  const defaultValues = { ...(storedValues ?? savedValues), id: savedValues.id };
  const form = useForm({ resolver: zodResolver(quizFormSchema), defaultValues });
  const { control, getValues, setValue, reset } = form;
  const values = useWatch({ control }) as QuizFormValues;
  const hasChanges = JSON.stringify(values) !== JSON.stringify(savedValues);

  useEffect(() => {
    void (hasChanges ? cache.setDocument(documentKey, { ...values }) : cache.deleteDocument(documentKey));
  }, [cache, documentKey, hasChanges, values]);

  useEffect(() => {
    if (!addedQuestionIds) return;
    setValue('questionIds', [...new Set([...getValues('questionIds'), ...addedQuestionIds])], {
      shouldValidate: true,
    });
  }, [addedQuestionIds, getValues, setValue]);

  return {
    form,
    values,
    hasChanges,
    isRestored: storedValues !== undefined,
    setQuestionIds: (questionIds) => setValue('questionIds', questionIds, { shouldValidate: true }),
    revertChanges() {
      setStoredValues(undefined);
      reset(savedValues);
    },
    async markSaved(quizId) {
      setValue('id', quizId);
      setSavedQuizId(quizId);
      setSavedValues({ ...values, id: quizId });
      await cache.deleteDocument(documentKey);
    },
    deleteStoredForm: () => cache.deleteDocument(documentKey),
  };
}
