import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { LITERAL_TEXT_PROPS } from '@/components/common/Input';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { useAction } from '@/hooks/useAction';
import { useSignInMutations } from '@/hooks/useSignIn';

import { ProviderButtons } from './ProviderButtons';

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email address, such as you@school.edu.'),
});

export function EmailStep({
  initialEmail,
  onCodeSent,
}: {
  initialEmail: string;
  onCodeSent(email: string): void;
}) {
  const { requestCode } = useSignInMutations();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useAction<[]>(
    handleSubmit(async ({ email }) => {
      await requestCode(email);
      onCodeSent(email);
    }),
    'form',
  );

  return (
    <>
      <Text role="heading" variant="display">
        Sign in
      </Text>
      <Text color="textSecondary">We will email you a 6-digit code.</Text>
      <TextField
        {...LITERAL_TEXT_PROPS}
        control={control}
        name="email"
        label="Email"
        icon="mail-outline"
        placeholder="you@school.edu"
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => codeRequest.run()}
      />
      <FieldError message={codeRequest.errorMessage} />
      <Button label="Email me a code" isBusy={codeRequest.isPending} onPress={codeRequest.run} />
      <ProviderButtons />
    </>
  );
}
