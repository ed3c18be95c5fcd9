import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Input, LITERAL_TEXT_PROPS } from '@/components/common/Input';
import { Overlay } from '@/components/common/Overlay';
import { Text } from '@/components/common/Text';
import { useAccountMutations } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';

const FIELD_LABEL = 'Type DELETE to confirm';

export function DeleteAccountDialog({ onClose }: { onClose(): void }) {
  const [confirmationText, setConfirmationText] = useState('');
  const deletion = useAction(useAccountMutations().deleteAccount, 'dialog');
  return (
    <Overlay variant="dialog" title="Delete your account?" onClose={onClose}>
      <Text color="textSecondary">
        Your quizzes, question bank, uploads and every participant’s results are deleted straight away. Your
        links and printed QR codes stop working. You cannot undo this.
      </Text>
      <Field label={FIELD_LABEL} errorMessage={deletion.errorMessage}>
        <Input
          {...LITERAL_TEXT_PROPS}
          label={FIELD_LABEL}
          autoCapitalize="characters"
          value={confirmationText}
          onChangeText={setConfirmationText}
        />
      </Field>
      <Button
        label="Delete everything"
        variant="danger"
        isDisabled={confirmationText.trim() !== 'DELETE'}
        isBusy={deletion.isPending}
        onPress={deletion.run}
      />
      <Button label="Cancel" variant="outlined" onPress={onClose} />
    </Overlay>
  );
}
