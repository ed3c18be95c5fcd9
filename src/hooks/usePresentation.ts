import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useDevice } from '@/context/ServicesContext';

/** Keeps the screen bright, awake and free to rotate while the caller is mounted. */
export function usePresentation(): void {
  const device = useDevice();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    const presentation = device.startPresentation();
    return () => void presentation.then((restoreDisplay) => restoreDisplay());
  }, [device]);

  // On iOS the brightness would otherwise stay at its maximum in other apps.
  useEffect(() => {
    if (!isAppActive) return undefined;
    const brightness = device.maximizeBrightness();
    return () => void brightness.then((restoreBrightness) => restoreBrightness());
  }, [device, isAppActive]);
}
