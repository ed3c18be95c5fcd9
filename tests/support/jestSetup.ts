jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: jest.requireActual('../../app.config').default },
}));

// react-native-draggable-flatlist causes this one. Any other warning fails the test.
const KNOWN_WARNING = /^InteractionManager has been deprecated/;
const warnings: string[] = [];

for (const method of ['warn', 'error'] as const) {
  jest.spyOn(console, method).mockImplementation((...parts) => warnings.push(parts.join(' ')));
}

afterEach(() => {
  expect(warnings.splice(0).filter((warning) => !KNOWN_WARNING.test(warning))).toEqual([]);
});
