import assert from 'node:assert/strict';
import * as dns from 'dns-packet';
import fc from 'fast-check';
import type {Check} from '../harness';
import {
  openConnection,
  unwrapReply,
  unwrapReset,
  wrapQuery,
  type IpVersion,
} from './ipPackets';
import {callKotlin} from './jvm';

const EDNS = {type: 'OPT', name: '.', udpPayloadSize: 1232} as dns.Answer;
const LONGEST_NAME = [63, 63, 63, 61]
  .map(length => 'a'.repeat(length))
  .join('.');

const QUERIES = fc
  .sample(
    fc.record({
      id: fc.nat(0xffff),
      name: fc.oneof(
        fc.domain().filter(name => name.length <= 253),
        fc.mixedCase(
          fc.constantFrom(
            'login.example.net',
            'xn--arborbank-k75d.example',
            '_sip._udp.example.net',
            'notresolver.arpa',
            'printer',
            LONGEST_NAME,
          ),
        ),
      ),
      // 65 is the HTTPS record, which browsers ask for.
      type: fc.constantFrom('A', 'AAAA', 'TXT', 'UNKNOWN_65'),
      edns: fc.boolean(),
    }),
    {seed: 53, numRuns: 300},
  )
  .map(({id, name, type, edns}) => ({
    id,
    flags: dns.RECURSION_DESIRED,
    questions: [{name, type, class: 'IN'}] as [dns.Question],
    additionals: edns ? [EDNS] : [],
  }));

type Query = (typeof QUERIES)[number];

function answerTo({questions}: Query, id: number, records: number): Buffer {
  const record = {type: 'A', name: questions[0].name, data: '203.0.113.7'};
  return dns.encode({
    type: 'response',
    id,
    questions,
    answers: Array(records).fill(record),
  });
}

function exchange(
  version: IpVersion,
  action: string,
  upstream: (query: Query) => Buffer,
) {
  const results = callKotlin(
    QUERIES.map(query => [
      'filter',
      wrapQuery(version, dns.encode(query)).toString('hex'),
      action,
      upstream(query).toString('hex'),
    ]),
  );
  return QUERIES.map((query, index) => {
    const [host, forwarded, reply] = results[index]!.split('\n');
    assert.equal(host, query.questions[0].name.toLowerCase());
    return {
      query,
      forwarded,
      reply: unwrapReply(version, Buffer.from(reply!, 'hex')),
    };
  });
}

function assertEmptyAnswer(
  reply: Buffer,
  {id, questions}: Query,
  code: number,
): void {
  const flags = dns.RECURSION_DESIRED | dns.RECURSION_AVAILABLE | code;
  assert.deepEqual(reply, dns.encode({type: 'response', id, flags, questions}));
}

const NOERROR = 0;
const NXDOMAIN = 3;
const SERVFAIL = 2;

export const dnsChecks = ([4, 6] as const).flatMap((version): Check[] => [
  {
    name: `IPv${version}: dns-packet's queries and their answers pass through unchanged`,
    run() {
      for (const {query, forwarded, reply} of exchange(
        version,
        'allow',
        asked => answerTo(asked, 0, asked.id % 40),
      )) {
        assert.equal(forwarded, dns.encode(query).toString('hex'));
        assert.deepEqual(reply, answerTo(query, query.id, query.id % 40));
      }
      return `${QUERIES.length} queries`;
    },
  },
  {
    name: `IPv${version}: a blocked host gets NXDOMAIN and never leaves the phone`,
    run() {
      for (const {query, forwarded, reply} of exchange(
        version,
        'block',
        asked => answerTo(asked, 0, 1),
      )) {
        assert.equal(forwarded, '');
        assertEmptyAnswer(reply, query, NXDOMAIN);
      }
      return `${QUERIES.length} queries`;
    },
  },
  {
    name: `IPv${version}: a failing resolver gives SERVFAIL`,
    run() {
      for (const {query, reply} of exchange(version, 'allow', () =>
        Buffer.alloc(0),
      )) {
        assertEmptyAnswer(reply, query, SERVFAIL);
      }
      return `${QUERIES.length} queries`;
    },
  },
  {
    name: `IPv${version}: a client that asks for another resolver is offered none`,
    run() {
      for (const [name, code] of [
        ['_dns.Resolver.arpa', NOERROR],
        ['use-application-dns.net', NXDOMAIN],
      ] as const) {
        const query: Query = {
          ...QUERIES[0]!,
          questions: [{name, type: 'A', class: 'IN'}],
        };
        const [result] = callKotlin([
          [
            'filter',
            wrapQuery(version, dns.encode(query)).toString('hex'),
            'allow',
            answerTo(query, 0, 1).toString('hex'),
          ],
        ]);
        const [, forwarded, reply] = result!.split('\n');
        assert.equal(forwarded, '');
        assertEmptyAnswer(
          unwrapReply(version, Buffer.from(reply!, 'hex')),
          query,
          code,
        );
      }
    },
  },
  {
    name: `IPv${version}: DNS over TCP or TLS is refused at once`,
    run() {
      for (const [port, sequence, acknowledged] of [
        [53, 0x7fffffff, 0x80000000],
        [853, 0xffffffff, 0],
      ] as const) {
        const [result] = callKotlin([
          [
            'filter',
            openConnection(version, port, sequence).toString('hex'),
            'allow',
            '',
          ],
        ]);
        const reply = Buffer.from(result!.split('\n')[2]!, 'hex');
        assert.deepEqual(unwrapReset(version, reply), {port, acknowledged});
      }
    },
  },
]);
