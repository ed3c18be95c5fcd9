import type { QuestionInput } from '@core/api/generated';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  BLANK_QUESTION_FORM,
  createQuestionFormValues,
  questionFormSchema,
  type QuestionFormValues,
} from '@/utils/questionForm';

export type QuestionFormHandle = UseFormReturn<QuestionFormValues, unknown, QuestionInput>;

export function useQuestionForm(question: QuestionInput | undefined): QuestionFormHandle {
  return useForm({
    resolver: zodResolver(questionFormSchema),
    defaultValues: question ? createQuestionFormValues(question) : BLANK_QUESTION_FORM,
  });
}
