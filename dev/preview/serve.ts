import {transformAsync} from '@babel/core';
import {randomUUID} from 'node:crypto';
import {join} from 'node:path';
import type {InlineConfig, Plugin} from 'vite';
import {workFolder} from '../../test/emulator/workFolder';
import {LOOPBACK, type PortMap} from '../emulatorAddress';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// react-native-progress ships JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

/** Without Reanimated's Babel plugin, animations stand still. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {include: /\.tsx?$/, exclude: /node_modules/},
      code: 'react-native-reanimated',
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        retainLines: true,
        presets: ['@babel/preset-typescript'],
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

export function previewConfig(ports: PortMap, built: boolean): InlineConfig {
  const address = {host: LOOPBACK, port: ports.preview, strictPort: true};
  const define = {global: 'globalThis', __DEV__: String(!built)};
  return {
    root: __dirname,
    configFile: false,
    logLevel: 'error',
    plugins: [worklets],
    define: {...define, PREVIEW_RUN: JSON.stringify({id: randomUUID(), ports})},
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions},
        moduleTypes,
        transform: {define},
      },
    },
    build: {
      outDir: join(workFolder(ports), 'preview'),
      emptyOutDir: true,
      minify: false,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(page => join(__dirname, page)),
        moduleTypes,
      },
    },
    server: {...address, warmup: {clientFiles: ['phoneEntry.tsx']}},
    preview: address,
  };
}

/** A built preview loads faster and does not follow edits. */
export async function servePreview(
  ports: PortMap,
  {built}: {built: boolean},
): Promise<void> {
  const vite = await import('vite');
  const config = previewConfig(ports, built);
  if (built) {
    await vite.build(config);
    await vite.preview(config);
  } else {
    await (await vite.createServer(config)).listen();
  }
}
