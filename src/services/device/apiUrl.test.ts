import Constants from 'expo-constants';

import { getApiUrl } from './apiUrl';

test.each([
  [
    { extra: { apiUrl: 'https://quiz.example.edu/api' }, hostUri: 'laptop.lan:8081' },
    'https://quiz.example.edu/api',
  ],
  [{ hostUri: 'laptop.lan:8081' }, 'http://laptop.lan:8000/api'],
])('the configuration %j gives %s', (expoConfig, expectedUrl) => {
  Object.assign(Constants, { expoConfig });

  expect(getApiUrl()).toBe(expectedUrl);
});
