import type {KeyPair} from '../../ports/Cryptography';
import type {Ports} from '../../ports/Ports';
import {isString} from './guards';
import type {Identity, LocalData} from './types';

// Kept twice: losing the id would cost the phone its place and its keys.
const DEVICE_ID = 'deviceId';
const DEVICE_ID_COPY = 'deviceIdCopy';
const KEY_PAIR = 'keyPair.1';

export function createIdentity(
  {secrets, cryptography}: Ports,
  data: LocalData,
  newId: () => string,
): Identity & {load(): Promise<void>} {
  let deviceId = '';
  let keyPair: Promise<KeyPair> | undefined;

  async function firstRun(): Promise<string> {
    // The Keychain outlives an uninstall, and its keys were another device's.
    await secrets.clear();
    const id = newId();
    await data.write({[DEVICE_ID]: id, [DEVICE_ID_COPY]: id});
    return id;
  }

  async function readOrMakeKeyPair(): Promise<KeyPair> {
    const [publicKey, privateKey] =
      (await secrets.get(KEY_PAIR))?.split(' ') ?? [];
    if (publicKey && privateKey) {
      return {publicKey, privateKey};
    }
    const made = await cryptography.newKeyPair();
    await secrets.set(KEY_PAIR, `${made.publicKey} ${made.privateKey}`);
    return made;
  }

  return {
    async load() {
      deviceId =
        (await data.read(DEVICE_ID, isString)) ??
        (await data.read(DEVICE_ID_COPY, isString)) ??
        (await firstRun());
    },
    deviceId: () => deviceId,
    keyPair() {
      keyPair ??= readOrMakeKeyPair().catch((error: unknown) => {
        keyPair = undefined;
        throw error;
      });
      return keyPair;
    },
  };
}
