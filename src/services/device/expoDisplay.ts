import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import type { DisplayServices } from './types';

const KEEP_AWAKE_TAG = 'presentation';

export const expoDisplay: DisplayServices = {
  async startPresentation() {
    const previousBrightness = await Brightness.getBrightnessAsync();
    // Each setting is independent: a tablet can refuse an orientation change and still brighten.
    await Promise.allSettled([
      Brightness.setBrightnessAsync(1),
      activateKeepAwakeAsync(KEEP_AWAKE_TAG),
      unlockAsync(),
    ]);
    return async () => {
      await Promise.allSettled([
        // Android overrides the brightness of one window. iOS changes the device's own setting.
        Platform.OS === 'android'
          ? Brightness.restoreSystemBrightnessAsync()
          : Brightness.setBrightnessAsync(previousBrightness),
        deactivateKeepAwake(KEEP_AWAKE_TAG),
        lockAsync(OrientationLock.PORTRAIT_UP),
      ]);
    };
  },
};
