// The entry that runs in every page and frame, before the page's own scripts and out of their reach.
import {guardTyping} from './typingGuard';

/** With no answer by then, typing works again. A later answer still stops the page. */
const HOLD_TYPING_MS = 3000;
/** Safari can drop a message while it wakes the background script. */
const TRIES = 4;
const TRY_AGAIN_MS = 300;

/** Read now, because the page can rewrite its address. */
const url = location.href;
let state: 'asking' | 'open' | 'stopped' = 'asking';

function open(): void {
  if (state === 'asking') {
    state = 'open';
  }
}

function emptyForGood(): void {
  state = 'stopped';
  const empty = (): void => document.documentElement?.remove();
  new MutationObserver(empty).observe(document, {childList: true});
  empty();
}

async function ask(triesLeft = TRIES): Promise<void> {
  const answer = await browser.runtime.sendMessage(url).catch(() => undefined);
  if (answer === 'stop') {
    emptyForGood();
  } else if (answer === 'open' || triesLeft === 1) {
    open();
  } else {
    setTimeout(() => ask(triesLeft - 1), TRY_AGAIN_MS);
  }
}

guardTyping(() => state !== 'open');
setTimeout(open, HOLD_TYPING_MS);
// Back and Forward restore a page without running this script again.
window.addEventListener('pageshow', ({persisted}) => persisted && ask(), true);
void ask();
