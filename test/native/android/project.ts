import {filesUnder, read} from '../harness';

export const MAIN = 'android/app/src/main';
export const MANIFEST = read(`${MAIN}/AndroidManifest.xml`);

export const KOTLIN_FILES = filesUnder(`${MAIN}/java`, '.kt').map(path => {
  const source = read(path);
  return {path, source, packageName: /^package (\S+)/m.exec(source)?.[1] ?? ''};
});
