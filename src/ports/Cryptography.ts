export interface KeyPair {
  /** P-256, as base64 SPKI. */
  publicKey: string;
  /** As base64 PKCS #8. */
  privateKey: string;
}

/** The platform's cryptography. Text is read as UTF-8; keys and sealed data are base64. */
export interface Cryptography {
  randomBytes(count: number): Uint8Array;
  /** In lower-case hex. */
  sha256(text: string): Promise<string>;
  newKeyPair(): Promise<KeyPair>;
  /** 32 random bytes. */
  newKey(): Promise<string>;
  /** ECDH, then HKDF-SHA256 to 32 bytes. `salt` must not be empty. */
  deriveKey(
    privateKey: string,
    peerPublicKey: string,
    salt: string,
    info: string,
  ): Promise<string>;
  /** AES-256-GCM with `context` as associated data: nonce (12 bytes), ciphertext, tag (16 bytes). */
  seal(key: string, plaintext: string, context: string): Promise<string>;
  /** Rejects unless the key and the context are those of `seal`. */
  open(key: string, sealed: string, context: string): Promise<string>;
}
