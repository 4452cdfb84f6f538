import {build} from 'esbuild';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import app from '../package.json';

const dependencies = {
  'firebase-admin': app.devDependencies['firebase-admin'],
  'firebase-functions': app.devDependencies['firebase-functions'],
};

/** Writes a deployable folder, and returns the source files that went into it. */
export async function bundleFunctions(
  entry: string,
  folder: string,
): Promise<string[]> {
  const {metafile} = await build({
    entryPoints: [entry],
    outfile: join(folder, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    metafile: true,
  });
  const manifest = {
    name: 'kithbell-functions',
    private: true,
    main: 'index.js',
    engines: {node: '24'},
    dependencies,
  };
  await writeFile(
    join(folder, 'package.json'),
    JSON.stringify(manifest, null, 2),
  );
  return Object.keys(metafile.inputs);
}
