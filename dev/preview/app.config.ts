import type { ExpoConfig } from 'expo/config';

import { version } from '../../package.json';

const config: ExpoConfig = {
  name: 'Quizfern preview',
  slug: 'quizfern-preview',
  version,
  platforms: ['web'],
  web: { favicon: require.resolve('../../assets/favicon.png') },
  experiments: { reactCompiler: true },
};

export default config;
