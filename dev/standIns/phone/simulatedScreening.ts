import type {
  IncomingCall,
  IncomingText,
  Screening,
  ScreeningHandlers,
} from '../../../src/ports/Screening';
import {
  isGranted,
  NOTHING_PUBLISHED,
  webFilterState,
  type System,
} from './systemState';

const CALL_BUDGET_MS = 4000;

/** What the outside world can do to a phone, and what its owner would then see. */
export interface Arrivals {
  ring(
    from: string | null,
    details?: Partial<IncomingCall>,
  ): Promise<'rang' | 'blocked'>;
  text(
    from: string | null,
    body: string | string[],
    details?: Partial<IncomingText>,
  ): Promise<'delivered' | 'dismissed' | 'junk'>;
  openPage(address: string): Promise<'opened' | 'stopped'>;
  /** `emergency` is the platform's own word on the number. */
  callOut(number: string, emergency?: boolean): Promise<void>;
}

export const pageUrl = (address: string): URL =>
  new URL(address.includes('://') ? address : `https://${address}`);

export function simulateScreening(system: System): {
  screening: Screening;
  androidArrivals: Arrivals;
} {
  let deliverTo: (handlers: ScreeningHandlers) => void;
  const nextHandlers = (): Promise<ScreeningHandlers> =>
    new Promise(resolve => {
      deliverTo = resolve;
    });
  let attached = nextHandlers();

  const screening: Screening = {
    attach(handlers) {
      deliverTo(handlers);
      return () => {
        attached = nextHandlers();
      };
    },
    setBackgroundWork: async work => system.setState({work}),
    publishCallTable: async callTable => system.setState({callTable}),
    publishSnapshot: async (snapshot, changed) =>
      system.setState(({shards}) => ({
        snapshot,
        shards: {...shards, ...changed},
      })),
    // This filter asks afresh for every page, so it has nothing to forget.
    forgetHosts: () => Promise.resolve(),
    async takeStoppedPages() {
      const {stoppedPages} = system.getState();
      system.setState({stoppedPages: []});
      return stoppedPages;
    },
    reset: async () => system.setState(NOTHING_PUBLISHED),
  };

  const androidArrivals: Arrivals = {
    async ring(from, details) {
      const call = {
        from,
        regions: system.getState().simRegions,
        forgedCallerId: false,
        emergency: false,
        budgetMs: CALL_BUDGET_MS,
        ...details,
      };
      return isGranted(system, 'call') &&
        (await (await attached).onCall(call)) === 'block'
        ? 'blocked'
        : 'rang';
    },
    async text(from, body, details) {
      const text: IncomingText = {
        from,
        regions: system.getState().simRegions,
        parts: [body].flat(),
        via: 'sms',
        ...details,
      };
      return isGranted(system, 'sms') &&
        (await (await attached).onText(text)) === 'dismiss' &&
        isGranted(system, 'chatMessages')
        ? 'dismissed'
        : 'delivered';
    },
    async openPage(address) {
      return webFilterState(system) === 'running' &&
        (await (await attached).onHost(pageUrl(address).hostname)) === 'block'
        ? 'stopped'
        : 'opened';
    },
    async callOut(number, emergency = false) {
      if (isGranted(system, 'call')) {
        await (await attached).onOutgoingCall(number, emergency);
      }
    },
  };

  return {screening, androidArrivals};
}
