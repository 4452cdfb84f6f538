import {familyPaths} from '@kithbell/contract/family';
import {DAY} from '@kithbell/contract/time';
import {createLocalBilling} from '../../../dev/standIns/localBilling';
import type {VerifiedPurchase} from '../../../functions/src/core/types';
import {
  membershipJobs,
  setPlanByOperator,
} from '../../../functions/src/membership';
import {startServer, type TestServer} from '../../support/server';
import {
  newAdmin,
  newAdult,
  outcomeOf,
  PHONE,
  rosterOf,
  type Relative,
} from '../membership/accounts';

/** What the store would say of each receipt. */
const store = new Map<string, VerifiedPurchase | 'unreachable'>();

let server: TestServer;
let admin: Relative;
beforeEach(async () => {
  store.clear();
  server = await startServer({
    purchaseVerifier: {
      async verify(receipt) {
        const answer = store.get(receipt) ?? null;
        if (answer === 'unreachable') {
          throw new Error('The store is down.');
        }
        return answer;
      },
    },
  });
  admin = await newAdmin(server, {free: true});
});
afterEach(() => server.stop());

function storeSays(
  receipt: string,
  status: VerifiedPurchase['status'],
  purchaseId = `order/${receipt}`,
) {
  store.set(receipt, {
    purchaseId,
    status,
    renewsAt: server.clock.now() + 30 * DAY,
  });
}

function buy(buyer: Relative, receipt: string, purchaseId?: string) {
  storeSays(receipt, 'active', purchaseId);
  return buyer.call('redeemPurchase', {receipt});
}

function recheckAfter(days: number) {
  server.clock.advance(days * DAY);
  return membershipJobs.recheckPlans.run(server.context);
}

async function planOf(relative: Relative) {
  const {planId, deviceLimit} = (await rosterOf(relative)).family;
  const subscription = await server.db
    .doc(familyPaths.subscription(relative.familyId))
    .get();
  return [planId, deviceLimit, subscription.get('status') ?? 'none'];
}

test('a server with no verifier refuses a test purchase', async () => {
  const release = await startServer({purchaseVerifier: undefined});
  try {
    const buyer = await newAdmin(release, {free: true});
    const {receipt} = await createLocalBilling().purchase('premium');
    await expect(buyer.call('checkUpgrade', {})).rejects.toThrow('notOnSale');
    await expect(
      buyer.call('redeemPurchase', {receipt: receipt!}),
    ).rejects.toThrow('notOnSale');
    expect((await rosterOf(buyer)).family.planId).toBe('free');
  } finally {
    await release.stop();
  }
});

test('a forged or ended purchase is refused', async () => {
  storeSays('ended', 'canceled');
  for (const receipt of ['forged', 'ended']) {
    await expect(admin.call('redeemPurchase', {receipt})).rejects.toThrow(
      'purchaseRefused',
    );
  }
  expect(await planOf(admin)).toEqual(['free', 2, 'none']);
});

test('one purchase serves one family, until that family is gone', async () => {
  const buyers = [admin, await newAdmin(server, {free: true})];
  const outcomes = await Promise.all(
    buyers.map(buyer => outcomeOf(buy(buyer, 'first', 'order'))),
  );
  expect([...outcomes].sort()).toEqual(['done', 'purchaseInUse']);

  const [winner, loser] = outcomes[0] === 'done' ? buyers : buyers.reverse();
  await buy(winner!, 'first', 'order');
  await expect(buy(loser!, 'renewal', 'order')).rejects.toThrow(
    'purchaseInUse',
  );
  await winner!.call('leaveFamily', {});
  await buy(loser!, 'renewal', 'order');
  expect(await planOf(loser!)).toEqual(['premium', 10, 'active']);
});

test('Premium has room for ten phones and no more', async () => {
  await buy(admin, 'first');
  for (let phones = 1; phones < 10; phones++) {
    await newAdult(server, admin);
  }
  await expect(newAdult(server, admin)).rejects.toThrow('familyFull');
});

test('the plan follows a renewal, a late payment and its recovery', async () => {
  await buy(admin, 'first');
  server.clock.advance(30 * DAY);
  storeSays('first', 'active');
  await recheckAfter(0);
  storeSays('first', 'past_due');
  await recheckAfter(29);
  expect(await planOf(admin)).toEqual(['premium', 10, 'active']);
  await recheckAfter(1);
  expect(await planOf(admin)).toEqual(['free', 2, 'past_due']);

  storeSays('first', 'active');
  await recheckAfter(1);
  expect(await planOf(admin)).toEqual(['premium', 10, 'active']);
});

test("a store's outage ends nobody's plan and holds up no other family", async () => {
  const other = await newAdmin(server, {free: true});
  await buy(admin, 'first');
  await buy(other, 'second');
  store.set('first', 'unreachable');
  storeSays('second', 'canceled');

  await expect(recheckAfter(31)).rejects.toThrow('The store is down.');
  expect(await planOf(admin)).toEqual(['premium', 10, 'active']);
  expect(await planOf(other)).toEqual(['free', 2, 'canceled']);
});

test('a lapse keeps the phones and recipients, and allows no more of either', async () => {
  await buy(admin, 'first');
  const [parent, carer] = [
    await newAdult(server, admin),
    await newAdult(server, admin),
  ];
  const choose = ({memberId}: Relative, ...chosen: Relative[]) =>
    admin.call('setTrustedRecipients', {
      memberId,
      recipientIds: chosen.map(each => each.memberId),
    });
  const addPhone = (replaceDeviceId: string | null) =>
    parent.call('addPhone', {phone: PHONE, replaceDeviceId}, 'new-phone');
  await choose(parent, admin, carer);
  storeSays('first', 'canceled');
  await recheckAfter(31);

  await expect(newAdult(server, admin)).rejects.toThrow('deviceLimit');
  await expect(addPhone(null)).rejects.toThrow('deviceLimit');
  await expect(choose(carer, admin, parent)).rejects.toThrow('premiumRequired');
  await choose(parent, carer, admin);
  expect((await addPhone(parent.deviceId)).devices).toHaveLength(3);
});

test("the operator's grant outlasts a purchase, until the operator ends it", async () => {
  await buy(admin, 'first');
  await setPlanByOperator(server.context, admin.familyId, 'premium');
  storeSays('first', 'canceled');
  await recheckAfter(400);
  expect(await planOf(admin)).toEqual(['premium', 10, 'active']);

  await setPlanByOperator(server.context, admin.familyId, 'free');
  expect(await planOf(admin)).toEqual(['free', 2, 'canceled']);
  await expect(
    setPlanByOperator(server.context, 'nobody', 'premium'),
  ).rejects.toThrow('notFound');
});
