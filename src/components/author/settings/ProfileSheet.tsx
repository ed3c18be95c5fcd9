import type { AuthorResponse } from '@core/api/generated';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { Overlay } from '@/components/common/Overlay';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { useAccountMutations } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { createOptionalText } from '@/utils/fieldSchemas';

const MAX_NAME_LENGTH = 80;
const profileSchema = z.object({
  name: createOptionalText(MAX_NAME_LENGTH),
  organization: createOptionalText(MAX_NAME_LENGTH),
});

interface Props {
  author: AuthorResponse;
  focusedField: 'name' | 'organization';
  onClose(): void;
}

export function ProfileSheet({ author, focusedField, onClose }: Props) {
  const { saveProfile } = useAccountMutations();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { name: author.name, organization: author.organization ?? '' },
  });
  const saving = useAction<[]>(
    handleSubmit((profile) => saveProfile(profile).then(onClose)),
    'dialog',
  );
  const fieldProps = {
    control,
    lengthLimit: MAX_NAME_LENGTH,
    isOptional: true,
    autoCapitalize: 'words',
  } as const;
  return (
    <Overlay variant="sheet" title="Your profile" onShow={() => setFocus(focusedField)} onClose={onClose}>
      <TextField
        {...fieldProps}
        name="name"
        label="Name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('organization')}
      />
      <TextField
        {...fieldProps}
        name="organization"
        label="Organization"
        enterKeyHint="done"
        onSubmitEditing={() => saving.run()}
      />
      <Text variant="caption" color="textMuted">
        Your organization appears on flyers and at the start of your quizzes.
      </Text>
      <FieldError message={saving.errorMessage} />
      <Button label={saving.errorMessage ? 'Retry' : 'Save'} isBusy={saving.isPending} onPress={saving.run} />
    </Overlay>
  );
}
