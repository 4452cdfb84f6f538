import {PLATFORMS} from '@kithbell/contract/vocabulary';
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  copyFileSync,
  mkdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import {join, relative, resolve} from 'node:path';
import {bundleFunctions} from '../../functions/bundle';
import {checkLaunch} from './launch';
import {CONFIG} from './signedIn';

const OUTPUT = join(__dirname, 'build');
const ENTRY_FOLDER = join(OUTPUT, 'app');

/** The entry reads the firebase.config.json beside it, so a copy of it gets a folder of its own. */
function copyEntry() {
  mkdirSync(ENTRY_FOLDER, {recursive: true});
  copyFileSync('index.js', join(ENTRY_FOLDER, 'index.js'));
  writeFileSync(
    join(ENTRY_FOLDER, 'firebase.config.json'),
    JSON.stringify(CONFIG),
  );
  for (const imported of ['App.tsx', 'src']) {
    symlinkSync(resolve(imported), join(ENTRY_FOLDER, imported));
  }
}

function bundleApp(platform: string, bundle: string): string[] {
  const flags = {
    platform,
    dev: 'false',
    // Release builds leave minifying to Hermes.
    minify: 'false',
    'entry-file': join(ENTRY_FOLDER, 'index.js'),
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
  };
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      ...Object.entries(flags).flatMap(([flag, value]) => [`--${flag}`, value]),
    ],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  const {sources} = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  return sources.filter((path: string) => !path.startsWith(ENTRY_FOLDER));
}

function check(name: string, sources: string[], mustHold: string[]) {
  const ours = sources
    .map(path => relative('.', path))
    .filter(path => !path.includes('node_modules'));
  const strays = ours.filter(path => /^(dev|test)\/|\/__tests__\//.test(path));
  assert.deepEqual(
    strays,
    [],
    `The ${name} release bundle holds ${strays.join(', ')}.`,
  );
  mustHold.forEach(path =>
    assert(ours.includes(path), `The ${name} release bundle lacks ${path}.`),
  );
  console.log(`${name}: ${ours.length} source files, none from dev/ or test/`);
}

async function main() {
  rmSync(OUTPUT, {recursive: true, force: true});
  copyEntry();
  const server = await bundleFunctions(
    'functions/src/index.ts',
    join(OUTPUT, 'functions'),
  );
  check('functions', server, ['functions/src/catalogue.ts']);
  for (const platform of PLATFORMS) {
    const bundle = join(OUTPUT, `${platform}.js`);
    check(platform, bundleApp(platform, bundle), [
      'App.tsx',
      'src/services/runtime.ts',
      'model/src/index.ts',
    ]);
    await checkLaunch(platform, bundle);
  }
}

void main();
