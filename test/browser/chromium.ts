import type {LaunchOptions} from '@playwright/test';
import {findOnPath, SetupProblem} from '../emulator/prerequisites';

/** The system's Chromium, able to reach nothing but this machine. */
export function chromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    findOnPath('chromium', 'chromium-browser', 'google-chrome');
  if (!executablePath) {
    throw new SetupProblem(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH.',
    );
  }
  return {
    executablePath,
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
    ],
  };
}
