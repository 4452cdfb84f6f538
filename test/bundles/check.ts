import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import {join, relative} from 'node:path';
import {bundleFunctions} from '../../functions/bundle';

const OUTPUT = join(__dirname, 'build');

function bundleApp(platform: string): string[] {
  const bundle = join(OUTPUT, `${platform}.js`);
  const flags = {
    platform,
    dev: 'false',
    // Release builds leave minifying to Hermes.
    minify: 'false',
    'entry-file': 'index.js',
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
  return JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources;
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
  mkdirSync(OUTPUT, {recursive: true});
  const server = await bundleFunctions(
    'functions/src/index.ts',
    join(OUTPUT, 'functions'),
  );
  check('functions', server, ['functions/src/catalogue.ts']);
  for (const platform of ['android', 'ios']) {
    check(platform, bundleApp(platform), [
      'App.tsx',
      'src/services/runtime.ts',
      'model/src/index.ts',
    ]);
  }
}

void main();
