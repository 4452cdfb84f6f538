import type {Platform} from '@kithbell/contract/vocabulary';
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {Script} from 'node:vm';
import {SAMPLE_TEXTS, UNKNOWN_NUMBER} from '../../dev/samples/records';
import {eventually} from '../support/eventually';
import {runBundle} from './engine';
import {storeSignIn} from './signedIn';
import {createStandInPhone, type StandInPhone} from './standInPhone';

const FIRESTORE_IS_OFFLINE = /Could not reach Cloud Firestore backend/;

/** An error that the app threw or logged ends the wait, and is what fails. */
async function expectOn(
  {calls}: StandInPhone,
  read: () => unknown,
  wanted: unknown,
) {
  const faults = () =>
    calls.reportException
      .map(([{message}]) => message)
      .filter(message => !FIRESTORE_IS_OFFLINE.test(message));
  await eventually(
    () => faults().length > 0 || assert.deepEqual(read(), wanted),
  );
  assert.deepEqual(faults(), []);
}

/** A stranger's call, a scam text and a scam site's name arrive, in that order. */
async function expectAnswers(phone: StandInPhone, actions: string[]) {
  const {events, calls} = phone;
  const sender = {from: UNKNOWN_NUMBER, regions: ['US']};
  await expectOn(phone, () => calls.setListening, [[true]]);
  events.emit('onCall', {eventId: 0, ...sender, answerBy: Date.now() + 60_000});
  events.emit('onText', {
    eventId: 1,
    ...sender,
    parts: [SAMPLE_TEXTS.impersonation],
    contactNumbers: [],
  });
  events.emit('onHost', {
    eventId: 2,
    host: 'secure-login.verify-account-update.example',
  });
  await expectOn(phone, () => calls.answer.sort(), [...actions.entries()]);
}

async function checkFirstLaunch(bundle: Script, phone: StandInPhone) {
  runBundle(bundle, phone);
  await expectAnswers(phone, ['allow', 'allow', 'allow']);
  await expectOn(phone, () => phone.calls.setBackgroundWork.length > 0, true);
}

async function checkOfflineLaunch(bundle: Script, phone: StandInPhone) {
  const {platform, calls, databases} = phone;
  storeSignIn(phone);
  runBundle(bundle, phone);
  await expectAnswers(phone, ['allow', 'allow', 'block']);
  const storedChannels = () =>
    [...databases.kithbell]
      .filter(([key]) => key.startsWith('activity/'))
      .map(([, event]) => JSON.parse(event).value.channel)
      .sort();
  await expectOn(phone, storedChannels, ['call', 'sms', 'web']);
  const titles = () =>
    calls.displayNotification.map(([{title}]) => title).sort();
  await expectOn(phone, titles, ['Scam page stopped', 'Scam text']);
  const published = () =>
    [calls.publishCallTable, calls.publishSnapshot].map(
      made => made.length > 0,
    );
  await expectOn(phone, published, [true, platform === 'ios']);
  // Auth has restored the sign-in and tried to confirm it, and Firestore has tried to listen.
  const hosts = () => new Set(phone.requested.map(url => new URL(url).host));
  await expectOn(
    phone,
    hosts,
    new Set(['identitytoolkit.googleapis.com', 'firestore.googleapis.com']),
  );
}

export async function checkLaunch(platform: Platform, file: string) {
  const bundle = new Script(readFileSync(file, 'utf8'), {filename: file});
  await checkFirstLaunch(bundle, createStandInPhone(platform));
  await checkOfflineLaunch(bundle, createStandInPhone(platform));
  console.log(`${platform}: launches, and protects with no screen or network`);
}
