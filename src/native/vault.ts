import type {Cryptography} from '../ports/Cryptography';
import type {SecretStorage} from '../ports/storage';
import NativeVault from './specs/NativeVault';

export const cryptography: Cryptography = {
  randomBytes: count => Uint8Array.from(NativeVault.randomBytes(count)),
  sha256: text => NativeVault.sha256(text),
  newKeyPair: () => NativeVault.makeKeyPair(),
  newKey: () => NativeVault.makeKey(),
  deriveKey: (...input) => NativeVault.deriveKey(...input),
  seal: (...input) => NativeVault.seal(...input),
  open: (...input) => NativeVault.unseal(...input),
};

export const secrets: SecretStorage = {
  // iOS resolves nil as undefined.
  get: async name => (await NativeVault.getSecret(name)) ?? null,
  set: (name, value) => NativeVault.setSecret(name, value),
  clear: () => NativeVault.clearSecrets(),
};
