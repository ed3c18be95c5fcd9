import { findTextError } from '@core/text';
import { z } from 'zod';

export interface Range {
  min: number;
  max: number;
}

function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const message = findTextError(text, { minLength, maxLength });
      if (message) context.addIssue({ code: 'custom', message });
    });
}

export function createRequiredText(maxLength: number): z.ZodString {
  return createTextSchema(1, maxLength);
}

export function createOptionalText(maxLength: number): z.ZodString {
  return createTextSchema(0, maxLength);
}

/** Returns a schema that reads a whole number from the text of a field. */
export function createTypedInteger({ min, max }: Range): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => Number(text.normalize('NFKC')))
    .refine(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      `Use a whole number from ${min} to ${max}.`,
    );
}
