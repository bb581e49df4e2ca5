import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

/**
 * Runs the worklets Babel plugin, without which dragging silently does nothing. Babel is slow,
 * so it sees only the files that can hold a worklet.
 */
const worklets = () => ({
  name: 'worklets',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: /['"](worklet|react-native-reanimated)['"]/ },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        sourceMaps: true,
      }),
  },
});

export default defineConfig({
  base: '/app/',
  cacheDir: '.cache/vite',
  plugins: [rnw(), worklets()],
  build: {
    // The default limit counts bytes before compression, which is not how they are sent.
    chunkSizeWarningLimit: 1500,
    rolldownOptions: { checks: { pluginTimings: false } },
  },
  optimizeDeps: { entries: ['index.html'], rolldownOptions: { plugins: [worklets()] } },
});
