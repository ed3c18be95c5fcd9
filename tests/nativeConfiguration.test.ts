import { execFileSync } from 'node:child_process';

interface ManifestElement {
  $: Record<string, string>;
}

const output = execFileSync(
  process.execPath,
  ['scripts/expo.js', 'config', '--type', 'introspect', '--json'],
  {
    env: { ...process.env, PUBLIC_URL: 'https://quiz.example.edu' },
    encoding: 'utf8',
  },
);
const { android, ios } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;

// CAMERA and the network state are merged in from the libraries' own manifests when the app is built.
test('Android adds only the permissions for the network and for saving an image', () => {
  const permissions = (manifest['uses-permission'] as ManifestElement[])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(permissions).toEqual(['android.permission.INTERNET', 'android.permission.WRITE_EXTERNAL_STORAGE']);
});

test('iOS asks only for the camera and photos', () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('Android claims the quiz links of PUBLIC_URL', () => {
  expect(manifest.application[0].activity[0]['intent-filter']).toContainEqual(
    expect.objectContaining({
      data: [
        { $: { 'android:scheme': 'https', 'android:host': 'quiz.example.edu', 'android:pathPrefix': '/q/' } },
      ],
    }),
  );
});

test('iOS is associated with the host of PUBLIC_URL', () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:quiz.example.edu']);
});
