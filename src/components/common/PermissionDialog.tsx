import type { ReactNode } from 'react';

import { useDevice } from '@/context/ServicesContext';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  onClose(): void;
  /** A way to go on without the permission. */
  children?: ReactNode;
}

export function PermissionDialog({ title, message, onClose, children }: Props) {
  const device = useDevice();

  function openSettings(): void {
    onClose();
    void device.openSettings();
  }

  return (
    <Overlay variant="dialog" title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <Button label="Open settings" icon="settings-outline" onPress={openSettings} />
      {children}
      <Button label="Not now" variant="outlined" onPress={onClose} />
    </Overlay>
  );
}
