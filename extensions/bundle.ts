import {buildSync} from 'esbuild';
import {cpSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {dark, light, type Palette} from '../src/shared/theme/palettes';

const ENTRIES = {
  messageFilter: ['filter.ts'],
  safari: ['background.ts', 'content.ts', 'stopPage/stop.ts'],
};

export type ExtensionName = keyof typeof ENTRIES;
export const EXTENSION_NAMES = Object.keys(ENTRIES) as ExtensionName[];

function cssVariables(palette: Palette): string {
  const lines = Object.entries(palette).map(
    ([role, color]) => `--${role}:${color}`,
  );
  return `:root{${lines.join(';')}}`;
}

/** Makes the files that go into one iOS extension, and returns their folder. */
export function bundleExtension(name: ExtensionName): string {
  const outdir = join(__dirname, 'build', name);
  rmSync(outdir, {recursive: true, force: true});
  buildSync({
    entryPoints: ENTRIES[name].map(entry => join(__dirname, name, entry)),
    entryNames: '[name]',
    outdir,
    bundle: true,
    minify: true,
    format: 'iife',
    // The Xcode project's deployment target.
    target: 'ios16.4',
  });
  if (name === 'safari') {
    cpSync(join(__dirname, name, 'static'), outdir, {recursive: true});
    writeFileSync(
      join(outdir, 'colors.css'),
      `${cssVariables(light)}@media (prefers-color-scheme:dark){${cssVariables(dark)}}`,
    );
  }
  return outdir;
}
