import { useAction } from '@/hooks/useAction';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): unknown;
  onClose(): void;
}

/** The content of a confirmation. It closes when onConfirm succeeds, and shows the error when it fails. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}: Props) {
  const confirmation = useAction(async () => {
    await onConfirm();
    onClose();
  }, 'dialog');
  return (
    <>
      <Text color="textSecondary">{message}</Text>
      <FieldError message={confirmation.errorMessage} />
      <Button
        label={confirmation.errorMessage ? 'Retry' : confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={confirmation.isPending}
        onPress={confirmation.run}
      />
      <Button label={cancelLabel} variant="outlined" onPress={onClose} />
    </>
  );
}

export function ConfirmDialog({ title, ...props }: Props & { title: string }) {
  return (
    <Overlay variant="dialog" title={title} onClose={props.onClose}>
      <Confirmation {...props} />
    </Overlay>
  );
}
