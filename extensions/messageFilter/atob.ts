// The URL parser unpacks its tables with `atob` as it loads, and JavaScriptCore has none.
const DIGITS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

export function decodeBase64(base64: string): string {
  let bytes = '';
  let bits = 0;
  let bitCount = 0;
  for (const digit of base64.replace(/[=]+$/, '')) {
    bits = (bits << 6) | DIGITS.indexOf(digit);
    bitCount += 6;
    if (bitCount >= 8) {
      bitCount -= 8;
      bytes += String.fromCharCode((bits >> bitCount) & 0xff);
    }
  }
  return bytes;
}

globalThis.atob ??= decodeBase64;
