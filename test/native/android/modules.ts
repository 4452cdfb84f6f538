import assert from 'node:assert/strict';
import {captures,read, type Check} from '../harness';
import {readGenerated} from '../linking';
import {readAndroidSpecs} from '../specs';
import { KOTLIN_FILES} from './project';

function sourceWith(text: string): string {
  const file = KOTLIN_FILES.find(({source}) => source.includes(text));
  assert(file, `No Kotlin file has "${text}"`);
  return file.source;
}

/** Lower case makes Java's `double` and Kotlin's `Double` the same. */
function signature(name: string, parameterTypes: string[], result: string): string {
  return `${name}(${parameterTypes.join(', ').toLowerCase()}): ${result.toLowerCase()}`;
}

function javaSignatures(source: string): string[] {
  return [...source.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)].map(([, result, name, parameters]) =>
    signature(name!, captures(parameters!, /(\w+) \w+/g), result!),
  );
}

/** A function with an expression body and no declared type is left out: it may not return Unit. */
function kotlinSignatures(source: string): string[] {
  return [...source.matchAll(/override fun (\w+)\(([^)]*)\)(?:: (\w+)| \{)/g)].map(([, name, parameters, result]) =>
    signature(name!, captures(parameters!, /: (\w+)/g), result ?? 'void'),
  );
}

const implementationOf = (specFile: string) => sourceWith(`: ${specFile}Spec(`);

export const moduleChecks: Check[] = [
  {
    name: 'every method of every spec is implemented in Kotlin with the generated signature',
    run() {
      for (const {file, methods} of readAndroidSpecs()) {
        const wanted = javaSignatures(readGenerated(`${file}Spec.java`));
        const written = kotlinSignatures(implementationOf(file));
        assert.equal(wanted.length, methods.length);
        assert.deepEqual(wanted.filter(method => !written.includes(method)), []);
      }
      return `${readAndroidSpecs().flatMap(spec => spec.methods).length} methods`;
    },
  },
  {
    name: 'every module is registered, and emits each of its events',
    run() {
      const registry = sourceWith('class KithbellPackage');
      for (const {file, events} of readAndroidSpecs()) {
        const source = implementationOf(file);
        const [className] = captures(source, /^class (\w+)/gm);
        assert(registry.includes(`${file}Spec.NAME to ::${className}`), `${className} is not registered`);
        assert.deepEqual(events.filter(event => !source.includes(`emitO${event.slice(1)}(`)), []);
      }
    },
  },
  {
    name: 'Kotlin and TypeScript agree on the permission kinds and the call table',
    run() {
      const [kinds] = captures(read('src/ports/Permissions.ts'), /type PermissionKind =([^;]+);/g);
      assert.deepEqual(captures(sourceWith('val ACCESS_BY_KIND'), /"(\w+)" to /g), captures(kinds!, /\| '(\w+)'/g));

      const snapshot = read('src/domain/snapshot.ts');
      const reader = sourceWith('class CallTableFile');
      const [table] = captures(snapshot, /interface CallTable \{([^}]+)\}/g);
      assert.deepEqual(captures(reader, /json\.get\w+\("(\w+)"\)/g).sort(), captures(table!, /^ {2}(\w+):/gm).sort());
      assert.deepEqual(captures(reader, /val VERSION = (\d+)/g), captures(snapshot, /SNAPSHOT_VERSION = (\d+)/g));
    },
  },
  {
    name: "every import of the app's own Kotlin names something that exists",
    run() {
      const declaration = /^(?:(?:data|sealed|const|inline) )?(?:class|object|interface|val|fun)(?: <[^>]+>)? (?:\w+\.)?(\w+)/gm;
      const declared = new Set([
        'com.kithbell.R',
        ...readAndroidSpecs().map(({file}) => `com.kithbell.specs.${file}Spec`),
        ...KOTLIN_FILES.flatMap(({source, packageName}) => captures(source, declaration).map(name => `${packageName}.${name}`)),
      ]);
      const imports = KOTLIN_FILES.flatMap(({source}) => captures(source, /^import (com\.kithbell\S+)/gm));
      assert.deepEqual(imports.filter(name => !declared.has(name)), []);
      return `${imports.length} imports`;
    },
  },
];
