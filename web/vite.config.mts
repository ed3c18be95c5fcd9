import { defineConfig, type Plugin } from 'vite';
import { require as requireTypeScript } from 'tsx/cjs/api';

// core/ is outside an ES module package, so Vite's config loader cannot import it directly.
const {
  darkColors,
  fixedColors,
  lightColors,
  MOTION_DURATION_MS,
  radii,
  shadows,
  sizes,
}: typeof import('@core/tokens') = requireTypeScript('../core/tokens.ts', import.meta.url);

const TOKENS_MODULE_ID = 'virtual:tokens.css';

function formatVariables(tokens: Record<string, string | number>, prefix = ''): string {
  return Object.entries(tokens)
    .map(([name, value]) => `--${prefix}${name}: ${value}${typeof value === 'number' ? 'px' : ''};`)
    .join('');
}

/** Serves the design tokens as CSS variables. */
function createTokensPlugin(): Plugin {
  const css = `
    :root {
      ${formatVariables({ ...lightColors, ...fixedColors, motion: `${MOTION_DURATION_MS}ms` })}
      ${formatVariables(radii, 'radius-')} ${formatVariables(sizes, 'size-')} ${formatVariables(shadows, 'shadow-')}
    }
    @media (prefers-color-scheme: dark) { :root { ${formatVariables(darkColors)} } }`;
  return {
    name: 'tokens',
    resolveId: (id) => (id === TOKENS_MODULE_ID ? id : null),
    load: (id) => (id === TOKENS_MODULE_ID ? css : null),
  };
}

export default defineConfig({
  plugins: [createTokensPlugin()],
  resolve: { tsconfigPaths: true },
  build: {
    // School tablets are often several years old. Safari 15.4 is the first with <dialog>.
    target: ['chrome90', 'firefox98', 'safari15.4'],
    modulePreload: { polyfill: false },
    // The server reads the manifest and renders the HTML itself.
    manifest: true,
    rolldownOptions: {
      input: ['quiz', 'join', 'present', 'signInCallback'].map(
        (name) => `${import.meta.dirname}/entries/${name}.tsx`,
      ),
      // One chunk for everything shared keeps the participant page to five requests.
      output: { codeSplitting: { groups: [{ name: 'shared', minShareCount: 2 }] } },
    },
  },
});
