import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useDevice } from '@/context/ServicesContext';

/** Keeps the screen bright, awake and free to rotate while the caller is mounted and the app is active. */
export function usePresentation(): void {
  const device = useDevice();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!isAppActive) return undefined;
    const presentation = device.startPresentation();
    return () => void presentation.then((restoreDisplay) => restoreDisplay());
  }, [device, isAppActive]);
}
