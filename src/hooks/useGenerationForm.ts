import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useAuthorData } from '@/context/AuthorDataContext';
import {
  BLANK_GENERATION_FORM,
  generationFormSchema,
  type GenerationFormValues,
  type GenerationInput,
} from '@/utils/generationForm';

export interface GenerationFormHandle {
  form: UseFormReturn<GenerationFormValues, unknown, GenerationInput>;
  values: GenerationFormValues;
}

/** The AI form. It is stored on the device, so that Retry still has it after the screen was left. */
export function useGenerationForm(): GenerationFormHandle {
  const { cache } = useAuthorData();
  const form = useForm({
    resolver: zodResolver(generationFormSchema),
    defaultValues: cache.getDocument('generationForm') ?? BLANK_GENERATION_FORM,
  });
  const values = useWatch({ control: form.control }) as GenerationFormValues;

  useEffect(() => {
    void cache.setDocument('generationForm', { ...values });
  }, [cache, values]);

  return { form, values };
}
