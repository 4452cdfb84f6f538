import {chromium, type Page} from '@playwright/test';
import {once as firstEvent} from 'node:events';
import {cpSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {join} from 'node:path';
import {json} from 'node:stream/consumers';
import {createStore} from 'zustand/vanilla';
import {simulateSafariHandler} from '../../../dev/standIns/phone/safariHandler';
import {NEW_PHONE, type System, type SystemState} from '../../../dev/standIns/phone/systemState';
import {bundleExtension} from '../../../extensions/bundle';
import type {NativeReply, NativeRequest} from '../../../extensions/safari/nativeMessages';
import {chromiumLaunchOptions} from '../../browser/chromium';
import {BUILD, once, read} from '../harness';
import {SHARDS, SNAPSHOT} from './samples';

export interface ExtensionBrowser {
  page: Page;
  /** Holds what the app published, and the pages that were stopped. */
  system: System;
  /** All that the extension asked of the native side. */
  requests: NativeRequest[];
  /** Runs before the native side, and answers in its place by returning a reply. */
  intercept?(request: NativeRequest): Promise<NativeReply | void>;
  /** Answers for the address inside the browser, so nothing reaches a network. */
  serve(url: string, html: string): Promise<void>;
}

export interface Options {
  /** The content script's timers never fire, so a slow machine cannot outlast its hold on typing. */
  timeStands?: boolean;
  /** How many of a page's first questions get no answer, as while Safari wakes the background script. */
  dropsMessages?: number;
}

const built = once(() => bundleExtension('safari'));

/** The built extension. Chromium needs its background script as a worker, and has no Swift side. */
function installForChromium(nativeSide: string, {timeStands = false, dropsMessages = 0}: Options): string {
  const folder = join(BUILD, 'safari');
  cpSync(built(), folder, {recursive: true});
  const manifest = JSON.parse(read(join(folder, 'manifest.json')));
  const prelude = `
    globalThis.browser ??= chrome;
    ${timeStands ? 'globalThis.setTimeout = () => 0;' : ''}
    {
      const {sendMessage} = browser.runtime;
      let toDrop = ${dropsMessages};
      browser.runtime.sendMessage = async url => (toDrop-- > 0 ? undefined : sendMessage(url));
    }`;
  const files = {
    'manifest.json': JSON.stringify({...manifest, background: {service_worker: 'worker.js'}}),
    'worker.js': `
      globalThis.browser ??= chrome;
      browser.runtime.sendNativeMessage = async (_, request) =>
        (await fetch('${nativeSide}', {method: 'POST', body: JSON.stringify(request)})).json();
      importScripts(...${JSON.stringify(manifest.background.scripts)});`,
    ...Object.fromEntries(
      ['content.js', 'stop.js'].map(name => [name, prelude + read(join(folder, name))]),
    ),
  };
  Object.entries(files).forEach(([name, text]) => writeFileSync(join(folder, name), text));
  return folder;
}

export async function withExtension(run: (browser: ExtensionBrowser) => Promise<void>, setUp: Options): Promise<void> {
  const system = createStore<SystemState>(() => ({...NEW_PHONE, snapshot: SNAPSHOT, shards: {...SHARDS}}));
  const answer = simulateSafariHandler(system, Date.now);
  const server = createServer().listen(0, '127.0.0.1').unref();
  await firstEvent(server, 'listening');
  const folder = installForChromium(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, setUp);
  const options = chromiumLaunchOptions();
  const context = await chromium.launchPersistentContext('', {
    ...options,
    args: [...options.args!, `--disable-extensions-except=${folder}`, `--load-extension=${folder}`],
    viewport: {width: 390, height: 720},
  });
  try {
    const browser: ExtensionBrowser = {
      page: await context.newPage(),
      system,
      requests: [],
      async serve(url, body) {
        await context.route(
          ({href}) => href === url,
          route => route.fulfill({contentType: 'text/html', body}),
        );
      },
    };
    server.on('request', async (incoming, response) => {
      const request = (await json(incoming)) as NativeRequest;
      browser.requests.push(request);
      response.end(JSON.stringify((await browser.intercept?.(request)) ?? (await answer(request))));
    });
    if (context.serviceWorkers().length === 0) {
      await context.waitForEvent('serviceworker');
    }
    await run(browser);
  } finally {
    await context.close();
    server.close();
  }
}
