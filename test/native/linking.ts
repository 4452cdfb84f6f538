import assert from 'node:assert/strict';
import {existsSync, rmSync} from 'node:fs';
import {join, sep} from 'node:path';
import {codegenConfig, dependencies} from '../../package.json';
import {
  BUILD,
  filesUnder,
  once,
  read,
  ROOT,
  runTool,
  type Check,
} from './harness';
import {readSpecs} from './specs';

const reactNative = (...args: string[]) =>
  runTool('npx', ['--no', '--', 'react-native', ...args]);

const generatedFiles = once(() => {
  const folder = join(BUILD, 'codegen');
  rmSync(folder, {recursive: true, force: true});
  reactNative('codegen', '--platform', 'all', '--outputPath', folder);
  return filesUnder(folder);
});

export function readGenerated(name: string): string {
  const path = generatedFiles().find(file => file.endsWith(sep + name));
  assert(path, `Codegen made no ${name}`);
  return read(path);
}

export const linkingChecks: Check[] = [
  {
    name: 'codegen makes a Java class and an Objective-C protocol for every module',
    run() {
      const header = readGenerated(
        join(codegenConfig.name, `${codegenConfig.name}.h`),
      );
      for (const {file, moduleName} of readSpecs()) {
        assert(
          readGenerated(`${file}Spec.java`).includes(`"${moduleName}"`),
          `No class for ${file}`,
        );
        assert(
          header.includes(`@protocol ${file}Spec`),
          `No protocol for ${file}`,
        );
      }
      return `${readSpecs().length} modules`;
    },
  },
  {
    name: 'autolinking finds every native library on both platforms',
    run() {
      const config = JSON.parse(reactNative('config'));
      const libraries = Object.keys(dependencies).filter(name =>
        existsSync(join(ROOT, 'node_modules', name, 'android')),
      );
      const unlinked = libraries.filter(name => {
        const platforms = config.dependencies[name]?.platforms;
        return !platforms?.android || !platforms?.ios;
      });
      assert.deepEqual(unlinked, []);
      assert.equal(config.project.android.mainActivity, '.MainActivity');
      return `${libraries.length} libraries`;
    },
  },
];
