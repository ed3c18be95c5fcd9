import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { expoDisplay } from './expoDisplay';

jest.mock('expo-brightness');
jest.mock('expo-keep-awake');
jest.mock('expo-screen-orientation');

const INITIAL_DISPLAY = { brightness: 0.4, isAwake: false, orientationLock: OrientationLock.PORTRAIT_UP };
let display: typeof INITIAL_DISPLAY;

async function updateDisplay(changes: Partial<typeof display>) {
  display = { ...display, ...changes };
}

beforeEach(() => {
  display = INITIAL_DISPLAY;
  jest.mocked(Brightness.getBrightnessAsync).mockImplementation(async () => display.brightness);
  jest
    .mocked(Brightness.setBrightnessAsync)
    .mockImplementation((brightness) => updateDisplay({ brightness }));
  // It does nothing on iOS.
  jest
    .mocked(Brightness.restoreSystemBrightnessAsync)
    .mockImplementation(() => updateDisplay(Platform.OS === 'android' ? { brightness: 0.4 } : {}));
  jest.mocked(activateKeepAwakeAsync).mockImplementation(() => updateDisplay({ isAwake: true }));
  jest.mocked(deactivateKeepAwake).mockImplementation(() => updateDisplay({ isAwake: false }));
  jest
    .mocked(unlockAsync)
    .mockImplementation(() => updateDisplay({ orientationLock: OrientationLock.DEFAULT }));
  jest.mocked(lockAsync).mockImplementation((orientationLock) => updateDisplay({ orientationLock }));
});

test('a presentation is awake and free to rotate', async () => {
  await expoDisplay.startPresentation();

  expect(display).toMatchObject({ isAwake: true, orientationLock: OrientationLock.DEFAULT });
});

test('a refused rotation still keeps the screen awake', async () => {
  jest.mocked(unlockAsync).mockRejectedValue(new Error('The orientation is not supported'));

  await expoDisplay.startPresentation();

  expect(display.isAwake).toBe(true);
});

test('the brightness is maximized', async () => {
  await expoDisplay.maximizeBrightness();

  expect(display.brightness).toBe(1);
});

test.each(['startPresentation', 'maximizeBrightness'] as const)('%s can be undone', async (methodName) => {
  const restoreDisplay = await expoDisplay[methodName]();

  await restoreDisplay();

  expect(display).toEqual(INITIAL_DISPLAY);
});
