// Usage: npm run check:native [-- linking kotlin android ios]
import type {Check} from './harness';

const GROUPS: Record<string, () => Promise<Check[]>> = {
  linking: async () => (await import('./linking')).linkingChecks,
  kotlin: async () => (await import('./kotlin/checks')).kotlinChecks,
  android: async () => (await import('./android/checks')).androidChecks,
  ios: async () => (await import('./ios/checks')).iosChecks,
};

async function passes({name, run}: Check): Promise<boolean> {
  try {
    const detail = await run();
    console.log(`  ✓ ${name}${detail ? ` (${detail})` : ''}`);
    return true;
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    console.log(`  ✕ ${name}\n${reason.replace(/^/gm, '      ')}`);
    return false;
  }
}

async function main(wanted: string[]): Promise<void> {
  const results: boolean[] = [];
  for (const group of wanted.length > 0 ? wanted : Object.keys(GROUPS)) {
    const load = GROUPS[group];
    if (!load) {
      throw new Error(
        `"${group}" is none of ${Object.keys(GROUPS).join(', ')}.`,
      );
    }
    console.log(group);
    for (const check of await load()) {
      results.push(await passes(check));
    }
  }
  const failed = results.filter(passed => !passed).length;
  console.log(`${results.length - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

void main(process.argv.slice(2));
