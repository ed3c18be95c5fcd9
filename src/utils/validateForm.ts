import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Submits a form. Resolves with its validated output, or with undefined after showing its errors. */
export async function validateForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): Promise<Output | undefined> {
  let output: Output | undefined;
  await form.handleSubmit((validOutput) => {
    output = validOutput;
  })();
  return output;
}
