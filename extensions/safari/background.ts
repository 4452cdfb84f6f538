// The entry that answers every page's question: may I open?
import {createModelScorer} from '@kithbell/model';
import type {SendNative} from './nativeMessages';
import {createPageCheck, type Stop} from './pageCheck';
import manifest from './static/manifest.json';

const send: SendNative = async request => {
  // Safari ignores the name, and always asks the extension's own app.
  const reply = await browser.runtime.sendNativeMessage('kithbell', request);
  if (!reply || reply.error) {
    throw new Error(reply?.error ?? 'The app did not answer.');
  }
  return reply;
};

async function sha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(text),
  );
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

const checkPage = createPageCheck({send, sha256, scorer: createModelScorer()});
let working = true;

const seesAllSites = (): Promise<boolean> =>
  browser.permissions.contains({origins: manifest.host_permissions});

async function leaveHeartbeat(): Promise<void> {
  await send({type: 'heartbeat', allSites: await seesAllSites(), working});
}

/** A check that fails lets the page open, and the heartbeat tells the app. */
async function checkOrOpen(url: string): Promise<Stop | null> {
  try {
    const stop = await checkPage(url);
    working = true;
    return stop;
  } catch (error) {
    console.error('A check failed', error);
    working = false;
    return null;
  }
}

/** The browser itself leaves the page, so none of the page's scripts has a say. */
async function stopTab(tabId: number, url: string, stop: Stop): Promise<void> {
  const why = encodeURIComponent(JSON.stringify(stop));
  await Promise.all([
    browser.tabs.update(tabId, {
      url: `${browser.runtime.getURL('stop.html')}#${why}`,
    }),
    send({type: 'stopped', url}),
  ]);
}

browser.runtime.onMessage.addListener((url, {tab, frameId}, respond) => {
  void checkOrOpen(url).then(async stop => {
    respond(stop ? 'stop' : 'open');
    // A frame empties itself. It may be only an advert, on a page that is fine.
    if (!frameId && tab?.id !== undefined) {
      await Promise.all([stop && stopTab(tab.id, url, stop), leaveHeartbeat()]);
    }
  });
  // Keeps `respond` usable after this returns.
  return true;
});

// Only bad news, since no page was checked to show that the filter works.
browser.permissions.onRemoved.addListener(async () => {
  if (!(await seesAllSites())) {
    await leaveHeartbeat();
  }
});
