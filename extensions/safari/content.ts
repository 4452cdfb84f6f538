// The entry that runs in every page and frame, before the page's own scripts and out of their reach.
import {guardTyping} from './typingGuard';

/** With no answer by then, typing works again. A later answer still stops the page. */
const HOLD_TYPING_MS = 3000;
/** Safari can drop messages while it wakes the background script. Each wait doubles, up to the longest. */
const FIRST_WAIT_MS = 100;
const LONGEST_WAIT_MS = 5000;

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

async function ask(waitMs = FIRST_WAIT_MS): Promise<void> {
  const answer = await browser.runtime.sendMessage(url).catch(() => undefined);
  if (!answer) {
    setTimeout(() => ask(Math.min(waitMs * 2, LONGEST_WAIT_MS)), waitMs);
  } else if (answer === 'stop') {
    emptyForGood();
  } else if (state === 'stopped') {
    // Back has restored an emptied page that has since been marked safe.
    location.reload();
  } else {
    open();
  }
}

guardTyping(() => state !== 'open');
setTimeout(open, HOLD_TYPING_MS);
// Back and Forward restore a page without running this script again.
window.addEventListener('pageshow', ({persisted}) => persisted && ask(), true);
void ask();
