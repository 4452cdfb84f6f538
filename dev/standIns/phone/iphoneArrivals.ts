import {filterMessage} from '../../../extensions/messageFilter/filterMessage';
import {createPageCheck} from '../../../extensions/safari/pageCheck';
import {parseNumber} from '../../../src/domain/numbers';
import {callDirectoryOf} from '../../../src/native/callDirectory';
import type {Ports} from '../../../src/ports/Ports';
import {webCryptography} from '../webCryptography';
import {simulateSafariHandler} from './safariHandler';
import {pageUrl, type Arrivals} from './simulatedScreening';
import {isGranted, webFilterState, type System} from './systemState';

/** What an iPhone's extensions hold apart from the app. */
export type ExtensionParts = Pick<Ports, 'scorer' | 'clock'>;

/** An iPhone asks the extensions, which go by what the app last published. The app hears nothing. */
export function iphoneArrivals(
  system: System,
  {scorer, clock}: ExtensionParts,
): Arrivals {
  const {sha256} = webCryptography;
  const send = simulateSafariHandler(system, () => clock.now());
  const checkPage = createPageCheck({send, sha256, scorer});

  /** Swift hashes at once and WebCrypto does not, so a first run only learns what to hash. */
  async function isJunk(from: string, text: string): Promise<boolean> {
    const {snapshot, shards} = system.getState();
    const run = (hash: (value: string) => string): boolean =>
      filterMessage(from, text, JSON.stringify(snapshot), {
        scorer,
        sha256: hash,
        readShard: index => shards[index] ?? '',
      }).junk;

    const hashes = new Map<string, string>();
    run(value => {
      hashes.set(value, '');
      return '0'.repeat(64);
    });
    for (const value of hashes.keys()) {
      hashes.set(value, await sha256(value));
    }
    return run(value => hashes.get(value)!);
  }

  return {
    async ring(from) {
      const {callTable, simRegions} = system.getState();
      if (!from || !callTable || !isGranted(system, 'call')) {
        return 'rang';
      }
      const caller = parseNumber(from, simRegions[0] ?? callTable.region);
      return 'value' in caller &&
        callDirectoryOf(callTable).blocked.includes(caller.value.slice(1))
        ? 'blocked'
        : 'rang';
    },
    async text(from, body) {
      return isGranted(system, 'sms') &&
        system.getState().snapshot &&
        (await isJunk(from ?? '', [body].flat().join('')))
        ? 'junk'
        : 'delivered';
    },
    async openPage(address) {
      const url = pageUrl(address).href;
      if (webFilterState(system) !== 'running' || !(await checkPage(url))) {
        return 'opened';
      }
      await send({type: 'stopped', url});
      return 'stopped';
    },
    // iOS shows no app the numbers that are dialled.
    callOut: () => Promise.resolve(),
  };
}
