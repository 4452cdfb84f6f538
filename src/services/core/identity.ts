import type {KeyPair} from '../../ports/Cryptography';
import type {Ports} from '../../ports/Ports';
import {isString, shapeOf} from './guards';
import type {Identity, LocalData} from './types';

// Kept twice: losing the id would cost the phone its place and its keys.
const DEVICE_ID = 'deviceId';
const DEVICE_ID_COPY = 'deviceIdCopy';
const KEY_PAIR = 'keyPair.1';

interface Installation {
  id: string;
  secret: string;
}

const isInstallation = shapeOf<Installation>({id: isString, secret: isString});

export function createIdentity(
  {secrets, cryptography}: Ports,
  data: LocalData,
  newId: () => string,
): Identity & {load(): Promise<void>} {
  let installation: Installation = {id: '', secret: ''};
  let keyPair: Promise<KeyPair> | undefined;

  async function firstRun(): Promise<Installation> {
    // The Keychain outlives an uninstall, and its keys were another device's.
    await secrets.clear();
    const made = {id: newId(), secret: newId()};
    await data.write({[DEVICE_ID]: made, [DEVICE_ID_COPY]: made});
    return made;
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
      installation =
        (await data.read(DEVICE_ID, isInstallation)) ??
        (await data.read(DEVICE_ID_COPY, isInstallation)) ??
        (await firstRun());
    },
    deviceId: () => installation.id,
    deviceSecret: () => installation.secret,
    keyPair() {
      keyPair ??= readOrMakeKeyPair().catch((error: unknown) => {
        keyPair = undefined;
        throw error;
      });
      return keyPair;
    },
  };
}
