import {buildSync} from 'esbuild';
import {cpSync, mkdirSync, rmSync, writeFileSync} from 'node:fs';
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

/**
 * esbuild escapes everything but regular expressions. Safari may not read a
 * background script as UTF-8, and one wide character doubles a script's size in JavaScriptCore.
 */
function asAscii(script: string): string {
  return script.replace(
    /[\u0080-\uffff]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Makes the files that go into one iOS extension, and returns their folder. */
export function bundleExtension(name: ExtensionName): string {
  const outdir = join(__dirname, 'build', name);
  rmSync(outdir, {recursive: true, force: true});
  const {outputFiles} = buildSync({
    entryPoints: ENTRIES[name].map(entry => join(__dirname, name, entry)),
    entryNames: '[name]',
    outdir,
    bundle: true,
    minify: true,
    format: 'iife',
    // The Xcode project's deployment target.
    target: 'ios16.4',
    write: false,
  });
  mkdirSync(outdir, {recursive: true});
  outputFiles.forEach(({path, text}) => writeFileSync(path, asAscii(text)));
  if (name === 'safari') {
    cpSync(join(__dirname, name, 'static'), outdir, {recursive: true});
    writeFileSync(
      join(outdir, 'colors.css'),
      `${cssVariables(light)}@media (prefers-color-scheme:dark){${cssVariables(dark)}}`,
    );
  }
  return outdir;
}
