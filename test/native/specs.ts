import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {codegenConfig} from '../../package.json';
import {BUILD, once, read, runTool} from './harness';

export interface ModuleSpec {
  /** Such as `NativeVault`. */
  file: string;
  moduleName: string;
  methods: {name: string; params: string[]; promise: boolean}[];
  events: string[];
}

interface Named {
  name: string;
}

interface ModuleSchema {
  moduleName: string;
  spec: {
    eventEmitters: Named[];
    methods: (Named & {
      typeAnnotation: {params: Named[]; returnTypeAnnotation: {type: string}};
    })[];
  };
}

/** The native modules as React Native's own parser reads them. */
export const readAndroidSpecs = once((): ModuleSpec[] => {
  const schemaFile = join(BUILD, 'schema.json');
  mkdirSync(BUILD, {recursive: true});
  runTool('node', [
    require.resolve('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js'),
    schemaFile,
    codegenConfig.jsSrcsDir,
  ]);
  const modules: Record<string, ModuleSchema> = JSON.parse(
    read(schemaFile),
  ).modules;
  return Object.entries(modules).map(([file, {moduleName, spec}]) => ({
    file,
    moduleName,
    events: spec.eventEmitters.map(event => event.name),
    methods: spec.methods.map(({name, typeAnnotation}) => ({
      name,
      params: typeAnnotation.params.map(param => param.name),
      promise:
        typeAnnotation.returnTypeAnnotation.type === 'PromiseTypeAnnotation',
    })),
  }));
});

/** The modules that both platforms have. Codegen tells by the name. */
export function readSpecs(): ModuleSpec[] {
  return readAndroidSpecs().filter(({file}) => !file.endsWith('Android'));
}
