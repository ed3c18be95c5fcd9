import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import type { DisplayServices } from './types';

const KEEP_AWAKE_TAG = 'presentation';

export const expoDisplay: DisplayServices = {
  async startPresentation() {
    // A tablet can refuse an orientation change and still stay awake.
    await Promise.allSettled([activateKeepAwakeAsync(KEEP_AWAKE_TAG), unlockAsync()]);
    return async () => {
      await Promise.allSettled([deactivateKeepAwake(KEEP_AWAKE_TAG), lockAsync(OrientationLock.PORTRAIT_UP)]);
    };
  },

  async maximizeBrightness() {
    const previousBrightness = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
    // Android overrides the brightness of one window. iOS changes the device's own setting.
    return Platform.OS === 'android'
      ? Brightness.restoreSystemBrightnessAsync
      : () => Brightness.setBrightnessAsync(previousBrightness);
  },
};
