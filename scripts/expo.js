// Runs the Expo CLI with this script's arguments, set up so that it needs no internet connection.
const { spawnSync } = require('node:child_process');

const env = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  // Headless mode skips the debugger download, and also the QR code, which only a terminal can show.
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
  ...process.env,
};

const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...process.argv.slice(2)], {
  env,
  stdio: 'inherit',
});
process.exit(status ?? 1);
