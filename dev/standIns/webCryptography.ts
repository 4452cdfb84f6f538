import type {Cryptography} from '../../src/ports/Cryptography';

const NONCE_BYTES = 12;
const P256 = {name: 'ECDH', namedCurve: 'P-256'};

type Bytes = Uint8Array<ArrayBuffer>;

const utf8 = (text: string): Bytes => new TextEncoder().encode(text);

const toBase64 = (...parts: Array<ArrayBuffer | Bytes>): string =>
  btoa(
    parts
      .flatMap(part =>
        Array.from(new Uint8Array(part), byte => String.fromCharCode(byte)),
      )
      .join(''),
  );

const fromBase64 = (text: string): Bytes =>
  Uint8Array.from(atob(text), character => character.charCodeAt(0));

const randomBytes = (count: number): Bytes =>
  crypto.getRandomValues(new Uint8Array(count));

const aesKey = (key: string): Promise<CryptoKey> =>
  crypto.subtle.importKey('raw', fromBase64(key), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);

/** WebCrypto, which is the platform's cryptography in a browser and in Node. */
export const webCryptography: Cryptography = {
  randomBytes,
  newKey: async () => toBase64(randomBytes(32)),
  async sha256(text) {
    const digest = await crypto.subtle.digest('SHA-256', utf8(text));
    return Array.from(new Uint8Array(digest), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  },
  async newKeyPair() {
    const {subtle} = crypto;
    const pair = await subtle.generateKey(P256, true, ['deriveBits']);
    return {
      publicKey: toBase64(await subtle.exportKey('spki', pair.publicKey)),
      privateKey: toBase64(await subtle.exportKey('pkcs8', pair.privateKey)),
    };
  },
  async deriveKey(privateKey, peerPublicKey, salt, info) {
    const {subtle} = crypto;
    const own = await subtle.importKey(
      'pkcs8',
      fromBase64(privateKey),
      P256,
      false,
      ['deriveBits'],
    );
    const peer = await subtle.importKey(
      'spki',
      fromBase64(peerPublicKey),
      P256,
      false,
      [],
    );
    const secret = await subtle.deriveBits(
      {name: 'ECDH', public: peer},
      own,
      256,
    );
    const material = await subtle.importKey('raw', secret, 'HKDF', false, [
      'deriveBits',
    ]);
    const hkdf = {
      name: 'HKDF',
      hash: 'SHA-256',
      salt: utf8(salt),
      info: utf8(info),
    };
    return toBase64(await subtle.deriveBits(hkdf, material, 256));
  },
  async seal(key, plaintext, context) {
    const iv = randomBytes(NONCE_BYTES);
    const gcm = {name: 'AES-GCM', iv, additionalData: utf8(context)};
    return toBase64(
      iv,
      await crypto.subtle.encrypt(gcm, await aesKey(key), utf8(plaintext)),
    );
  },
  async open(key, sealed, context) {
    const bytes = fromBase64(sealed);
    const gcm = {
      name: 'AES-GCM',
      iv: bytes.slice(0, NONCE_BYTES),
      additionalData: utf8(context),
    };
    return new TextDecoder().decode(
      await crypto.subtle.decrypt(
        gcm,
        await aesKey(key),
        bytes.slice(NONCE_BYTES),
      ),
    );
  },
};
