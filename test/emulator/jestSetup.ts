import type {Emulators} from './emulators';
import {startOrReuseEmulators} from './startOrReuse';

declare global {
  var emulatorsForJest: Emulators | undefined;
}

export default async function setUp(): Promise<void> {
  globalThis.emulatorsForJest = await startOrReuseEmulators();
}
