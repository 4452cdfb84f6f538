import assert from 'node:assert/strict';
import {basename, dirname} from 'node:path';
import {captures,filesUnder, read, type Check} from '../harness';
import { KOTLIN_FILES, MAIN, MANIFEST} from './project';

const RESOURCE_FILES = filesUnder(`${MAIN}/res`, '.xml');

function resourcesIn(path: string): string[] {
  const [kind] = basename(dirname(path)).split('-');
  return kind === 'values'
    ? [...read(path).matchAll(/<(color|string|style) name="(\w+)"/g)].map(([, type, name]) => `${type}/${name}`)
    : [`${kind}/${basename(path, '.xml')}`];
}

export const manifestChecks: Check[] = [
  {
    name: 'every class in the manifest exists, and every component is in the manifest',
    run() {
      const named = captures(MANIFEST, /<(?:application|activity|service|receiver)\s+android:name="([\w.]+)"/g);
      const written = KOTLIN_FILES.flatMap(({source, packageName}) =>
        captures(source, /^class (\w+) :\s+\w*(?:Application|Activity|Service|Receiver)\(\)/gm).map(name => `${packageName}.${name}`),
      );
      assert.deepEqual(named.map(name => `com.kithbell${name}`).sort(), written.sort());
      assert.deepEqual(captures(MANIFEST, /targetActivity="(.+?)"/g).filter(name => !named.includes(name)), []);
      return `${named.length} classes`;
    },
  },
  {
    name: 'every resource that XML, Kotlin or the notifier names exists',
    run() {
      const defined = new Set(RESOURCE_FILES.filter(path => !dirname(path).includes('values-')).flatMap(resourcesIn));
      const used = new Set([
        ...[MANIFEST, ...RESOURCE_FILES.map(read)].flatMap(xml => captures(xml, /@(\w+\/\w+)/g)),
        ...KOTLIN_FILES.flatMap(({source}) => captures(source, /\bR\.(\w+\.\w+)/g)).map(name => name.replace('.', '/')),
        ...captures(read('src/native/notifier.ts'), /smallIcon: '(\w+)'/g).map(name => `drawable/${name}`),
      ]);
      assert.deepEqual([...used].sort(), [...defined].sort());
      return `${used.size} resources`;
    },
  },
  {
    name: 'only the system can reach an exported service or receiver',
    run() {
      const exported = captures(MANIFEST, /<(?:service|receiver)\s([^>]+)>/g).filter(tag => !tag.includes('exported="false"'));
      assert.deepEqual(exported.filter(tag => !/permission="android\.permission\.(BIND|BROADCAST)_/.test(tag)), []);
      return `${exported.length} exported`;
    },
  },
  {
    name: 'no data is backed up or transferred',
    run() {
      assert.match(MANIFEST, /android:allowBackup="false"/);
      const [name] = captures(MANIFEST, /dataExtractionRules="@(.+?)"/g);
      const rules = read(`${MAIN}/res/${name}.xml`);
      for (const section of ['cloud-backup', 'device-transfer']) {
        const excluded = captures(rules.split(section)[1] ?? '', /<exclude domain="(\w+)" path="\."/g);
        assert.deepEqual(excluded.sort(), ['database', 'external', 'file', 'root', 'sharedpref']);
      }
    },
  },
];
