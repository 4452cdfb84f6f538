import {filesUnder, runTool, type Check} from '../harness';
import {manifestChecks} from './manifest';
import {moduleChecks} from './modules';
import {KOTLIN_FILES} from './project';

export const androidChecks: Check[] = [
  {
    name: 'ktlint parses and accepts every Kotlin file',
    run() {
      const paths = [...KOTLIN_FILES.map(file => file.path), ...filesUnder('test/native/kotlin', '.kt')];
      runTool('ktlint', ['--relative', ...paths]);
      return `${paths.length} files`;
    },
  },
  ...moduleChecks,
  ...manifestChecks,
];
