import { expoDisplay } from './expoDisplay';
import { expoPickers } from './expoPickers';
import { expoSharing } from './expoSharing';
import { expoSignIn } from './expoSignIn';
import { expoSystem } from './expoSystem';
import type { DeviceServices } from './types';

export const expoDeviceServices: DeviceServices = {
  ...expoSystem,
  ...expoSharing,
  ...expoDisplay,
  ...expoPickers,
  ...expoSignIn,
};
