import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BRAND_COLOR = '#047857';

// These build settings have the same names and values as the server's. See docs/deployment.md.
const publicUrl = process.env.PUBLIC_URL ? new URL(process.env.PUBLIC_URL) : undefined;
const iosBundleId = process.env.IOS_BUNDLE_ID ?? 'app.quizfern';
const androidPackage = process.env.ANDROID_PACKAGE ?? 'app.quizfern';

const config: ExpoConfig = {
  name: 'Quizfern',
  slug: 'quizfern',
  scheme: 'quizfern',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: iosBundleId,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: publicUrl && [`applinks:${publicUrl.hostname}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: androidPackage,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    intentFilters: publicUrl && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: publicUrl.hostname, pathPrefix: '/q/' }],
      },
    ],
    // The template and the libraries add these by default, and no feature uses them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    'expo-apple-authentication',
    'expo-localization',
    'expo-sqlite',
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: BRAND_COLOR }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Quizfern uses the camera to photograph a page that you want questions about.',
        photosPermission: 'Quizfern writes questions from the photos that you choose.',
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: 'Quizfern saves the QR code of your quiz to your photos.',
        granularPermissions: [],
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl: publicUrl && `${publicUrl.origin}/api` },
};

export default config;
