import {expect as baseExpect, type Page} from '@playwright/test';
import axe from 'axe-core';
import {join} from 'node:path';
import {SCAM_DOMAIN, SCAM_LINK, UNKNOWN_DOMAIN} from '../../../dev/samples/records';
import {BUILD, type Check} from '../harness';
import {withExtension, type ExtensionBrowser, type Options} from './extensionBrowser';
import {BLOCKED_DOMAIN, SNAPSHOT} from './samples';

const expect = baseExpect.configure({timeout: 30_000});

const ORDINARY_LINK = `https://${UNKNOWN_DOMAIN}/members`;
const MARKED_SAFE = {...SNAPSHOT, markedSafe: [{kind: 'domain' as const, value: SCAM_DOMAIN}]};

/** It tells the console whatever it learns of the typing. */
const LOGIN_PAGE = `<!doctype html><title>Sign in</title>
  <script>
    for (const type of ['keydown', 'keypress', 'keyup', 'beforeinput', 'input', 'paste']) {
      addEventListener(type, () => console.log('overheard'), true);
    }
  </script>
  <form><label>Password <input type="password"></label></form>
  <script>document.querySelector('input').focus()</script>`;

/** It hides its address, and puts its form back whenever that is taken away. */
const STUBBORN_PAGE = `${LOGIN_PAGE}<script>
    history.replaceState(null, '', '/elsewhere');
    const root = document.documentElement;
    new MutationObserver(() => root.isConnected || document.append(root)).observe(document, {childList: true});
    navigation.addEventListener('navigate', event => event.preventDefault());
    setInterval(stop, 1);
  </script>`;

const headingOf = (page: Page) => page.getByRole('heading', {level: 1});
const heartbeatOf = ({requests}: ExtensionBrowser) => requests.findLast(({type}) => type === 'heartbeat');

async function visit({page, serve}: ExtensionBrowser, url: string, html = LOGIN_PAGE) {
  await serve(url, html);
  await page.goto(url, {waitUntil: 'commit'});
}

async function expectTypingWorks(page: Page) {
  const field = page.getByLabel('Password');
  await expect(async () => {
    await field.press('k');
    baseExpect(await field.inputValue()).toContain('k');
  }).toPass({timeout: 30_000});
}

const inBrowser = (name: string, run: (browser: ExtensionBrowser) => Promise<void>, options: Options = {}): Check => ({
  name,
  run: () => withExtension(run, options),
});

export const safariChecks: Check[] = [
  inBrowser('the Safari extension stops a fake login page in Chromium before it hears a key', async browser => {
    const {page, system} = browser;
    const overheard: string[] = [];
    page.on('console', message => overheard.push(message.text()));
    let letAnswer = () => {};
    const answering = new Promise<void>(resolve => (letAnswer = resolve));
    browser.intercept = () => answering;

    await visit(browser, SCAM_LINK, STUBBORN_PAGE);
    await page.waitForLoadState('domcontentloaded');
    await page.keyboard.press('s');
    await page.keyboard.insertText('ecret');
    await expect(page.getByLabel('Password')).toBeFocused();
    expect(await page.getByLabel('Password').inputValue()).toBe('');
    letAnswer();

    await expect(headingOf(page)).toHaveText('Scam page stopped');
    expect(overheard).not.toContain('overheard');
    await expect.poll(() => system.getState().stoppedPages.map(({url}) => url)).toEqual([SCAM_LINK]);
  }, {timeStands: true}),

  inBrowser("its stop page says why in the member's language, passes axe and closes its tab", async browser => {
    const {page, system} = browser;
    await visit(browser, SCAM_LINK);
    await expect(page.getByRole('listitem')).toHaveText([/list of scams that other families reported/]);
    await expect(page.getByText(SCAM_DOMAIN)).toBeVisible();
    await page.evaluate(axe.source);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({colorScheme});
      await page.screenshot({path: join(BUILD, `stop-page-${colorScheme}.png`)});
      expect((await page.evaluate<axe.AxeResults>('axe.run()')).violations).toEqual([]);
    }

    system.setState({snapshot: {...SNAPSHOT, language: 'es', mode: 'kid'}});
    await visit(browser, `https://www.${BLOCKED_DOMAIN}/`);
    await expect(headingOf(page)).toHaveText('Página de estafa detenida');
    await expect(page.getByText('pregúntale a un adulto')).toBeVisible();
    await page.getByRole('button', {name: 'Cerrar esta página'}).evaluate((button: HTMLElement) => {
      setTimeout(() => button.click());
    });
    await expect.poll(() => page.isClosed()).toBe(true);
  }),

  inBrowser("it stops an unreported page by the model, again after Back, and keeps a record's name as text", async browser => {
    const {page, system} = browser;
    const name = '<img src=x>Harbor Bank';
    system.setState({snapshot: {...SNAPSHOT, directory: [{...SNAPSHOT.directory[0]!, name, aliases: ['Harbor Bank']}]}});
    await visit(browser, 'https://harborbank-secure-login.account-verify-4821.example/signin/verify.php');
    await expect(page.getByText('Source: on-device model')).toBeVisible();
    await expect(page.getByText(name)).toBeVisible();
    await page.evaluate('history.back()');
    await expect.poll(() => system.getState().stoppedPages.length).toBe(2);
    await expect(headingOf(page)).toHaveText('Scam page stopped');
  }),

  inBrowser('it leaves an ordinary page working and unrecorded, empties a scam frame, and leaves a heartbeat', async browser => {
    const {page, system, requests} = browser;
    await browser.serve(SCAM_LINK, LOGIN_PAGE);
    await visit(browser, ORDINARY_LINK, `${LOGIN_PAGE}<iframe src="${SCAM_LINK}"></iframe>`);
    await page.waitForLoadState();
    await expect.poll(() => page.frames()[1]!.evaluate('document.forms.length').catch(String)).toBe(0);
    await expectTypingWorks(page);
    await expect.poll(() => heartbeatOf(browser)).toMatchObject({allSites: true, working: true});
    expect(JSON.stringify(requests)).not.toContain('example');
    expect(system.getState().stoppedPages).toEqual([]);
  }),

  inBrowser('it follows the app: Mark safe, a filter that is off, and signing out', async browser => {
    const {page, system, requests} = browser;
    for (const snapshot of [MARKED_SAFE, {...SNAPSHOT, webFilter: false}, null]) {
      system.setState({snapshot});
      requests.length = 0;
      await visit(browser, SCAM_LINK);
      await expect.poll(() => heartbeatOf(browser)).toMatchObject({working: true});
      await expectTypingWorks(page);
    }
    expect(system.getState().stoppedPages).toEqual([]);
    system.setState({snapshot: SNAPSHOT});
    await visit(browser, SCAM_LINK);
    await expect(headingOf(page)).toHaveText('Scam page stopped');
  }),

  inBrowser('it keeps asking about a page until the background script answers', async browser => {
    await visit(browser, SCAM_LINK);
    await expect(headingOf(browser.page)).toHaveText('Scam page stopped');
  }, {dropsMessages: 5}),

  inBrowser('an emptied page that is restored after Mark safe loads again', async browser => {
    const {page, system} = browser;
    await browser.serve(SCAM_LINK, LOGIN_PAGE);
    // This Chromium keeps no pages for Back, so an emptied frame is told that it was restored.
    await visit(browser, ORDINARY_LINK, `<iframe src="${SCAM_LINK}"></iframe>`);
    await page.waitForLoadState();
    const frame = page.frames()[1]!;
    await expect.poll(() => frame.evaluate('document.documentElement === null').catch(String)).toBe(true);

    system.setState({snapshot: MARKED_SAFE});
    await frame.evaluate("dispatchEvent(new PageTransitionEvent('pageshow', {persisted: true}))");
    await expect.poll(() => frame.evaluate('document.forms.length').catch(String)).toBe(1);
  }),

  inBrowser('browsing goes on when its native side fails or never answers', async browser => {
    browser.intercept = async ({type}) => (type === 'snapshot' ? {error: 'Unreadable'} : undefined);
    await visit(browser, ORDINARY_LINK);
    await expectTypingWorks(browser.page);
    await expect.poll(() => heartbeatOf(browser)).toMatchObject({working: false});

    browser.intercept = () => new Promise(() => {});
    await visit(browser, ORDINARY_LINK);
    await expectTypingWorks(browser.page);
  }),
];
