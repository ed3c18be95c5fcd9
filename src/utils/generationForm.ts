import type { Difficulty, QuestionType, SourceType } from '@core/api/generated';
import { findTextError } from '@core/text';
import { z } from 'zod';

import type { GenerationFields } from '@/services/api/generation';
import type { PickedFile } from '@/services/device/types';

import { createRequiredText, createTypedInteger } from './fieldSchemas';

export const MEGABYTE = 1024 * 1024;
export const CARD_COUNT_RANGE = { min: 1, max: 30 };
const MAX_PROMPT_LENGTH = 20_000;
export const MAX_PHOTO_COUNT = 5;
export const MAX_PDF_MEGABYTES = 20;

const valuesSchema = z.object({
  sourceType: z.custom<SourceType>(),
  prompt: z.string(),
  pdfs: z.array(z.custom<PickedFile>()),
  photos: z.array(z.custom<PickedFile>()),
  count: createTypedInteger(CARD_COUNT_RANGE),
  questionTypes: z.array(z.custom<QuestionType>()).min(1, 'Choose at least one question type.'),
  difficulty: z.custom<Difficulty>(),
  language: createRequiredText(40),
});

/** It holds all three sources at once, so that changing the source loses nothing. */
export type GenerationFormValues = z.input<typeof valuesSchema>;

export interface GenerationInput {
  fields: GenerationFields;
  files: PickedFile[];
}

export const BLANK_GENERATION_FORM: GenerationFormValues = {
  sourceType: 'prompt',
  prompt: '',
  pdfs: [],
  photos: [],
  count: '5',
  questionTypes: ['single_choice', 'multiple_choice', 'true_false'],
  difficulty: 'medium',
  language: 'English',
};

const SOURCE_FIELD_NAMES = { prompt: 'prompt', pdf: 'pdfs', photo: 'photos' } as const;

/** Checks what can be known before an upload. The server checks the content of the files. */
function findSourceError({ sourceType, prompt, pdfs, photos }: z.output<typeof valuesSchema>): string | null {
  switch (sourceType) {
    case 'prompt':
      return findTextError(prompt, { minLength: 1, maxLength: MAX_PROMPT_LENGTH });
    case 'pdf':
      if (pdfs.length === 0) return 'Choose a PDF first.';
      return pdfs[0].byteCount > MAX_PDF_MEGABYTES * MEGABYTE
        ? `A PDF can be up to ${MAX_PDF_MEGABYTES} MB.`
        : null;
    case 'photo':
      return photos.length === 0 || photos.length > MAX_PHOTO_COUNT
        ? `Choose 1 to ${MAX_PHOTO_COUNT} photos.`
        : null;
  }
}

export const generationFormSchema = valuesSchema
  .superRefine((values, context) => {
    const message = findSourceError(values);
    if (message) context.addIssue({ code: 'custom', path: [SOURCE_FIELD_NAMES[values.sourceType]], message });
  })
  .transform(({ prompt, pdfs, photos, ...fields }): GenerationInput => {
    if (fields.sourceType === 'prompt') return { fields: { ...fields, prompt }, files: [] };
    return { fields, files: fields.sourceType === 'pdf' ? pdfs : photos };
  });
