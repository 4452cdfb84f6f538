import {Refusal} from '@kithbell/contract/errors';
import {MINUTE} from '@kithbell/contract/time';
import fc from 'fast-check';
import {faultyStorage} from '../../../../test/support/faultyPorts';
import {createTestClock} from '../../../../test/support/testClock';
import {isNumber} from '../guards';
import {createLifetime} from '../lifetime';
import {createLocalData} from '../localData';
import {createOutbox} from '../outbox';

function powerOn(disk: Map<string, string>, writeFails = () => false) {
  const clock = createTestClock();
  const lifetime = createLifetime(clock);
  return {
    clock,
    lifetime,
    data: createLocalData(faultyStorage(disk, writeFails), lifetime),
  };
}

describe('stored data', () => {
  test('carries a format version', async () => {
    const disk = new Map();
    await powerOn(disk).data.write({count: 3});
    expect(JSON.parse(disk.get('count'))).toEqual({format: 1, value: 3});
  });

  test.each([
    '{"format":1,"val',
    '',
    'null',
    '{"format":1,"value":"two"}',
    '{"format":9,"value":2}',
  ])('the damaged value %j loses only itself', async damaged => {
    const disk = new Map();
    await powerOn(disk).data.write({'n/a': 1, 'n/b': 2, 'n/c': 3});
    disk.set('n/b', damaged);
    const read = await powerOn(disk).data.readAll('n/', isNumber);
    expect(Object.fromEntries(read)).toEqual({a: 1, c: 3});
  });

  test('a failed save is reported, kept and saved later', async () => {
    const disk = new Map();
    let full = true;
    const {data, clock, lifetime} = powerOn(disk, () => full);
    await expect(data.write({count: 1})).rejects.toThrow('saveFailed');
    expect(data.state.getState().saveFailing).toBe(true);
    expect(await data.read('count', isNumber)).toBe(1);

    full = false;
    clock.advance(MINUTE);
    await lifetime.settled();
    expect(data.state.getState().saveFailing).toBe(false);
    expect(await powerOn(disk).data.read('count', isNumber)).toBe(1);
  });

  test('services that have stopped can write nothing', async () => {
    const disk = new Map();
    const {data, lifetime} = powerOn(disk);
    lifetime.end();
    await expect(data.write({count: 1})).rejects.toThrow('saveFailed');
    expect(disk.size).toBe(0);
  });
});

describe('an outbox', () => {
  async function open(
    disk: Map<string, string>,
    send: (item: number) => Promise<void>,
    onRefused = jest.fn(),
  ) {
    const core = powerOn(disk);
    const outbox = createOutbox(core, {
      name: 'numbers',
      isValid: isNumber,
      send,
      onRefused,
    });
    await outbox.load();
    return {...core, outbox};
  }

  test('delivers every item once and in order through outages and restarts', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.constantFrom('add', 'add', 'outage', 'online', 'restart'), {
          minLength: 30,
          maxLength: 60,
        }),
        async steps => {
          const disk = new Map();
          const added: number[] = [];
          const delivered: number[] = [];
          let online = false;
          const send = async (item: number) => {
            if (!online) {
              throw new Refusal('unavailable');
            }
            delivered.push(item);
          };
          let phone = await open(disk, send);
          for (const step of steps) {
            if (step === 'add') {
              await phone.outbox.add(added.push(added.length + 1));
            } else if (step === 'restart') {
              await phone.lifetime.settled();
              phone.lifetime.end();
              phone = await open(disk, send);
            } else {
              online = step === 'online';
            }
          }
          online = true;
          await phone.outbox.flush();
          phone.lifetime.end();
          expect(delivered).toEqual(added);
          expect(disk.size).toBe(0);
        },
      ),
      {seed: 7, numRuns: 50},
    ));

  test('drops an item that is refused for good, and goes on', async () => {
    const send = jest.fn().mockRejectedValueOnce(new Refusal('notAllowed'));
    const onRefused = jest.fn();
    const {outbox} = await open(new Map(), send, onRefused);
    await outbox.add(1);
    await outbox.add(2);
    await outbox.flush();
    expect(send.mock.calls).toEqual([[1], [2]]);
    expect(onRefused.mock.calls).toEqual([[1, new Refusal('notAllowed')]]);
    expect(outbox.state.getState().items).toEqual([]);
  });
});
