import {defineConfig} from '@playwright/test';
import {LOOPBACK} from './dev/emulatorAddress';
import {chromiumLaunchOptions} from './test/browser/chromium';
import {chosenPorts} from './test/emulator/ports';

const port = chosenPorts().preview;
const url = `http://${LOOPBACK}:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `test-results/${port}`,
  reporter: 'list',
  workers: 1,
  forbidOnly: true,
  // For the reason in test/emulator/jestRetry.ts.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    baseURL: url,
    viewport: {width: 2200, height: 1000},
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions(),
  },
  webServer: {
    command: 'exec node --import tsx dev/start.ts --built',
    env: {KITHBELL_PORT: String(port)},
    url,
    timeout: 300_000,
    reuseExistingServer: Boolean(process.env.KITHBELL_PORT),
    gracefulShutdown: {signal: 'SIGINT', timeout: 30_000},
  },
});
