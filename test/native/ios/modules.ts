import assert from 'node:assert/strict';
import {join} from 'node:path';
import {codegenConfig} from '../../../package.json';
import {SNAPSHOT_VERSION} from '../../../src/domain/snapshot';
import {captures, filesUnder, read, type Check} from '../harness';
import {readGenerated} from '../linking';
import {readSpecs} from '../specs';

const providers: Record<string, string> = codegenConfig.ios.modulesProvider;

const sourceOf = (moduleName: string) => read(`ios/Kithbell/Bridge/${providers[moduleName]}.mm`);
const signaturesIn = (source: string) => captures(source, /^(- \([^;{]+)/gm).map(text => text.replace(/\s+/g, ' ').trim());
const distinct = (names: string[]) => [...new Set(names)].sort();

export const moduleChecks: Check[] = [
  {
    name: 'every method of every spec is implemented in Objective-C++ with the generated signature',
    run() {
      const header = readGenerated(join(codegenConfig.name, `${codegenConfig.name}.h`));
      for (const {file, moduleName, methods} of readSpecs()) {
        const source = sourceOf(moduleName);
        const [protocol] = captures(header, new RegExp(`@protocol ${file}Spec ([^@]+)@end`, 'g'));
        const wanted = signaturesIn(protocol!);
        assert.equal(wanted.length, methods.length);
        assert.deepEqual(wanted.filter(method => !signaturesIn(source).includes(method)), []);
        const parts = [`@interface ${providers[moduleName]} : ${file}SpecBase <${file}Spec`, `@"${moduleName}"`, `${file}SpecJSI`];
        assert.deepEqual(parts.filter(part => !source.includes(part)), []);
      }
      return `${readSpecs().flatMap(spec => spec.methods).length} methods`;
    },
  },
  {
    name: 'Objective-C++ calls exactly the selectors that Swift exposes',
    run() {
      const swift = filesUnder('ios/Kithbell', '.swift').map(read);
      for (const {moduleName} of readSpecs()) {
        const [className] = captures(sourceOf(moduleName), /\[(KithbellSwift\w+) /g);
        const called = captures(sourceOf(moduleName), /\[KithbellSwift\w+ ([^\]]+)\]/g).map(
          call => captures(call, /(\w+:)/g).join('') || call,
        );
        const source = swift.find(text => text.includes(`@objc(${className})`)) ?? '';
        assert.deepEqual(distinct(called), distinct(captures(source, /@objc\((\S+)\)\s+public static/g)));
      }
    },
  },
  {
    name: "Swift and TypeScript agree on the status, the call directory and Safari's requests",
    run() {
      const [status] = captures(read('src/native/specs/NativeAccess.ts'), /AccessStatus = \{([^}]+)/g);
      assert.deepEqual(captures(read('ios/Kithbell/Access/Access.swift'), /^ +"(\w+)": /gm), captures(status!, /(\w+):/g));

      const reader = read('ios/Shared/CallDirectory.swift');
      const [directory] = captures(read('src/native/callDirectory.ts'), /interface CallDirectory \{(.+?)\n\}/gs);
      assert.deepEqual(distinct(captures(reader, /let (\w+): /g)), distinct(captures(directory!, /(\w+): /g)));
      assert.deepEqual(captures(reader, /currentVersion = (\d+)/g), [String(SNAPSHOT_VERSION)]);

      const handler = read('ios/KithbellSafari/SafariHandler.swift');
      const requests = captures(read('extensions/safari/nativeMessages.ts'), /\| \{(.+)\}/g).join();
      assert.deepEqual(captures(handler, /case "(\w+)"/g), captures(requests, /'(\w+)'/g));
      assert.deepEqual(distinct(captures(handler, /field\("(\w+)"/g)), distinct(captures(requests, /(\w+):/g)));
    },
  },
];
