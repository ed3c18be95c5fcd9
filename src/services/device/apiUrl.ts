import Constants from 'expo-constants';

const DEFAULT_SERVER_PORT = 8000;

/** Returns the API's base URL: from the build's PUBLIC_URL, or on the machine that serves the bundle. */
export function getApiUrl(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (extra?.apiUrl) return extra.apiUrl;
  if (!hostUri) throw new Error('PUBLIC_URL must be set when the app is built');
  return `http://${hostUri.split(':')[0]}:${DEFAULT_SERVER_PORT}/api`;
}
