/** Every event by which a page could learn what is typed, pasted or filled in. */
const TYPING_EVENTS = [
  'keydown',
  'keypress',
  'keyup',
  'beforeinput',
  'textInput',
  'input',
  'change',
  'compositionstart',
  'compositionupdate',
  'compositionend',
  'paste',
  'drop',
];

/** Call it before the page's first script, so that these listeners come before the page's own. */
export function guardTyping(isHeld: () => boolean): void {
  function swallow(event: Event): void {
    if (event.isTrusted && isHeld()) {
      event.preventDefault();
      event.stopImmediatePropagation();
    }
  }

  function listen(): void {
    TYPING_EVENTS.forEach(type => window.addEventListener(type, swallow, true));
  }

  listen();
  // `document.open()` drops every listener, and replaces the root element.
  new MutationObserver(listen).observe(document, {childList: true});
}
