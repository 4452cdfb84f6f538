import {DAY} from '@kithbell/contract/time';
import {foundFamily} from '../../../dev/familySteps';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import {startPhone, type TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {addEmail, homeOf, person, signInOnNewPhone} from '../membership/phones';

let server: TestServer;
let ana: TestPhone;
let ben: TestPhone;
beforeEach(async () => {
  server = await startServer();
  [ana, ben] = await startFamily(server, ['Ana', 'Ben'], {free: true});
});
afterEach(() => server.stop());

const hasPaid = async (phone: TestPhone) =>
  (await phone.billing.getStatus()).status === 'active';

test('a refused joiner upgrades the family, and joins with the same code', async () => {
  const {code} = await ana.services.family.createInvite();
  const eva = await startPhone(server);
  const {session, family, plan} = eva.services;
  await session.signIn();
  await expect(family.join(code, person('Eva'))).rejects.toThrow('deviceLimit');
  await expect(plan.upgrade('AAAA2222')).rejects.toThrow('codeUnknown');
  expect(await hasPaid(eva)).toBe(false);

  expect(await plan.upgrade(code)).toBe('upgraded');
  await family.join(code, person('Eva'));
  expect(homeOf(eva).devices).toHaveLength(3);
});

test('a second phone with no room upgrades its own family', async () => {
  const second = await signInOnNewPhone(server, await addEmail(ben));
  expect(await second.services.plan.upgrade()).toBe('upgraded');
  await second.services.family.addThisPhone(null);
  expect(homeOf(second).devices).toHaveLength(3);
});

test('a failed or cancelled purchase leaves the plan free', async () => {
  ana.billing.setOutcome('fails');
  expect(await ana.services.plan.upgrade()).toBe('failed');
  ana.billing.setOutcome('cancelled');
  expect(await ana.services.plan.upgrade()).toBe('cancelled');
  expect(await ana.services.plan.restore()).toBe('nothingToRestore');

  await ana.services.family.refresh();
  expect(homeOf(ana).family.planId).toBe('free');
});

test('nobody pays for a plan that the family already has', async () => {
  await ana.services.plan.upgrade();
  expect(homeOf(ana).family.planId).toBe('premium');
  expect(await ben.services.plan.upgrade()).toBe('upgraded');
  expect(await hasPaid(ben)).toBe(false);
});

test('a payment that did not reach the server is delivered after a restart', async () => {
  ana.faults.network = name =>
    name === 'redeemPurchase' ? 'loseRequest' : undefined;
  await expect(ana.services.plan.upgrade()).rejects.toThrow('unavailable');
  await ana.restart(() => (ana.faults.network = undefined));

  await eventually(() => expect(homeOf(ben).family.planId).toBe('premium'));
});

test('a purchase is restored in a new family once the old one is gone', async () => {
  await ben.services.plan.upgrade();
  await ben.services.family.leave();
  await foundFamily(ben.services, 'Next door', person('Ben'));
  await expect(ben.services.plan.restore()).rejects.toThrow('purchaseInUse');

  await ana.services.family.leave();
  expect(await ben.services.plan.restore()).toBe('upgraded');
  expect(homeOf(ben).family.planId).toBe('premium');
});

test('a lapse stops the web filter and says so, until the family pays again', async () => {
  const expectFilter = (web: string, lapsed: boolean) =>
    eventually(() => {
      expect(ben.services.coverage.state.getState().channels.web).toBe(web);
      expect(ben.system.getState().work?.webFilter).toBe(web === 'on');
      expect(ben.services.plan.state.getState().lapsed).toBe(lapsed);
    });
  await expectFilter('needsPremium', false);
  await ana.services.plan.upgrade();
  await expectFilter('on', false);

  await server.pass(31 * DAY, 31 * DAY);
  await expectFilter('needsPremium', true);
  await ana.services.plan.upgrade();
  await expectFilter('on', false);
});

test('a dismissed lapse stays dismissed on that phone, until premium ends again', async () => {
  const planOf = (phone: TestPhone) => phone.services.plan.state.getState();
  async function buyAndLapse() {
    await ana.services.plan.upgrade();
    await eventually(() =>
      expect(planOf(ben).subscription.status).toBe('active'),
    );
    await server.pass(31 * DAY, 31 * DAY);
    await eventually(() => expect(planOf(ben).lapsed).toBe(true));
  }
  await buyAndLapse();
  await ben.services.plan.dismissLapse();
  expect(planOf(ben).lapsed).toBe(false);
  await ben.restart();
  expect(planOf(ben).lapsed).toBe(false);
  await eventually(() => expect(planOf(ana).lapsed).toBe(true));
  await buyAndLapse();
});

test('without billing, upgrades are not on sale', async () => {
  const {plan} = (await startPhone(server, {ports: {billing: undefined}}))
    .services;
  expect(plan.onSale).toBe(false);
  await expect(plan.upgrade()).rejects.toThrow('notOnSale');
});
