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
const TCP = 6;
const UDP = 17;

/** Read as one number, bytes that include a right checksum divide by 65,535. */
function checksumHolds(...pieces: Buffer[]): boolean {
  const digits = Buffer.concat(pieces).toString('hex');
  return BigInt(`0x${digits}${digits.length % 4 ? '00' : ''}`) % 0xffffn === 0n;
}

function wrap(version: IpVersion, protocol: number, pieces: Buffer[]): Buffer {
  const segment = Buffer.concat(pieces);
  const header =
    version === 4
      ? [
          hex('4500'),
          u16(20 + segment.length),
          hex('00004000'),
          Buffer.from([64, protocol, 0, 0]),
        ]
      : [hex('60000000'), u16(segment.length), Buffer.from([protocol, 64])];
  return Buffer.concat([...header, PHONE[version], RESOLVER[version], segment]);
}

/** Checks all that a kernel would before it looks for the socket. */
function unwrap(version: IpVersion, protocol: number, packet: Buffer): Buffer {
  const header = packet.subarray(0, version === 4 ? 20 : 40);
  const segment = packet.subarray(header.length);
  const addresses = Buffer.concat([RESOLVER[version], PHONE[version]]);
  assert.equal(header[0]! >> 4, version);
  assert.deepEqual(header.subarray(-addresses.length), addresses);
  if (version === 4) {
    assert.deepEqual(
      [header.readUInt16BE(2), header[9]],
      [packet.length, protocol],
    );
    assert(checksumHolds(header), 'The IPv4 checksum is wrong');
  } else {
    assert.deepEqual(
      [header.readUInt16BE(4), header[6]],
      [segment.length, protocol],
    );
  }
  assert(
    checksumHolds(addresses, u16(protocol), u16(segment.length), segment),
    "The segment's checksum is wrong",
  );
  return segment;
}

export function wrapQuery(version: IpVersion, message: Buffer): Buffer {
  const header = [PHONE_PORT, 53, 8 + message.length, 0].map(u16);
  return wrap(version, UDP, [...header, message]);
}

export function unwrapReply(version: IpVersion, packet: Buffer): Buffer {
  const datagram = unwrap(version, UDP, packet);
  assert.deepEqual(
    datagram.subarray(0, 6),
    Buffer.concat([53, PHONE_PORT, datagram.length].map(u16)),
  );
  return datagram.subarray(8);
}

/** A SYN with one option, the largest segment's size. */
export function openConnection(
  version: IpVersion,
  port: number,
  sequence: number,
): Buffer {
  return wrap(version, TCP, [
    u16(PHONE_PORT),
    u16(port),
    hex(sequence.toString(16).padStart(8, '0')),
    hex('000000006002ffff00000000020405b4'),
  ]);
}

export function unwrapReset(
  version: IpVersion,
  packet: Buffer,
): {port: number; acknowledged: number} {
  const segment = unwrap(version, TCP, packet);
  assert.equal(segment.readUInt16BE(2), PHONE_PORT);
  assert.equal(segment.readUInt16BE(12), 0x5014, 'Not a plain RST with ACK');
  return {port: segment.readUInt16BE(0), acknowledged: segment.readUInt32BE(8)};
}
