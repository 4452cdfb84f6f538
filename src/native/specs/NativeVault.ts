import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** P-256: base64 SPKI and base64 PKCS #8. */
type EncodedKeyPair = {publicKey: string; privateKey: string};

/** Cryptography and secrets. Text is read as UTF-8; keys and sealed data are base64. */
export interface Spec extends TurboModule {
  randomBytes(count: number): number[];
  /** In lower-case hex. */
  sha256(text: string): Promise<string>;
  makeKeyPair(): Promise<EncodedKeyPair>;
  makeKey(): Promise<string>;
  /** ECDH, then HKDF-SHA256 to 32 bytes. `salt` and `info` are text. */
  deriveKey(
    privateKey: string,
    peerPublicKey: string,
    salt: string,
    info: string,
  ): Promise<string>;
  /** AES-256-GCM with `context` as associated data: nonce, ciphertext, tag. */
  seal(key: string, plaintext: string, context: string): Promise<string>;
  unseal(key: string, sealedData: string, context: string): Promise<string>;

  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  clearSecrets(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KithbellVault');
