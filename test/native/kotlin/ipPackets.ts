import assert from 'node:assert/strict';

export type IpVersion = 4 | 6;

const hex = (text: string) => Buffer.from(text, 'hex');
const u16 = (value: number) => Buffer.from([value >> 8, value & 0xff]);

const PHONE = {4: hex('c0000234'), 6: hex('fd6b6974686200000000000000000052')};
const RESOLVER = {
  4: hex('c0000235'),
  6: hex('fd6b6974686200000000000000000053'),
};
const PHONE_PORT = 49_999;
const UDP = 17;

/** Read as one number, bytes that include a right checksum divide by 65,535. */
function checksumHolds(...pieces: Buffer[]): boolean {
  const digits = Buffer.concat(pieces).toString('hex');
  return BigInt(`0x${digits}${digits.length % 4 ? '00' : ''}`) % 0xffffn === 0n;
}

export function wrapQuery(version: IpVersion, message: Buffer): Buffer {
  const length = 8 + message.length;
  const header =
    version === 4
      ? [hex('4500'), u16(20 + length), hex('0000400040110000')]
      : [hex('60000000'), u16(length), hex('1140')];
  return Buffer.concat([
    ...header,
    PHONE[version],
    RESOLVER[version],
    u16(PHONE_PORT),
    u16(53),
    u16(length),
    u16(0),
    message,
  ]);
}

/** Checks all that a kernel would before it hands the message to the app that asked. */
export function unwrapReply(version: IpVersion, packet: Buffer): Buffer {
  const header = packet.subarray(0, version === 4 ? 20 : 40);
  const datagram = packet.subarray(header.length);
  const addresses = Buffer.concat([RESOLVER[version], PHONE[version]]);
  assert.equal(header[0]! >> 4, version);
  assert.deepEqual(header.subarray(-addresses.length), addresses);
  if (version === 4) {
    assert.deepEqual([header.readUInt16BE(2), header[9]], [packet.length, UDP]);
    assert(checksumHolds(header), 'The IPv4 checksum is wrong');
  } else {
    assert.deepEqual(
      [header.readUInt16BE(4), header[6]],
      [datagram.length, UDP],
    );
  }
  assert.deepEqual(
    datagram.subarray(0, 6),
    Buffer.concat([53, PHONE_PORT, datagram.length].map(u16)),
  );
  assert(
    checksumHolds(addresses, u16(UDP), u16(datagram.length), datagram),
    'The UDP checksum is wrong',
  );
  return datagram.subarray(8);
}
