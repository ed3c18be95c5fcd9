// Starts the development server, the page's rebuilds, the browser preview and Expo. If one exits, all do.
const { concurrently } = require('concurrently');

console.log('Browser preview of the app: http://localhost:8082');
console.log('Expo for a phone: port 8081. Scan the QR code below with Expo Go.');

const { result } = concurrently(
  [
    { name: 'server', command: 'node scripts/python.js -m dev' },
    { name: 'page', command: 'vite build web --watch --emptyOutDir false --logLevel warn' },
    {
      name: 'preview',
      command: 'node scripts/expo.js start dev/preview --web --port 8082',
      env: { BROWSER: 'none' },
    },
    // Raw output keeps the terminal attached, which Expo needs for its QR code and its keyboard commands.
    { name: 'phone', command: 'node scripts/expo.js start --port 8081', raw: true },
  ],
  { killOthersOn: ['failure', 'success'], prefix: 'name' },
);

result.catch(() => {
  process.exitCode = 1;
});
