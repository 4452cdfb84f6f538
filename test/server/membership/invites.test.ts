import {formatInviteCode, INVITE_ALPHABET} from '@kithbell/contract/invites';
import {DAY, HOUR, MINUTE} from '@kithbell/contract/time';
import {newAccount} from '../../support/account';
import {startServer, type TestServer} from '../../support/server';
import {
  join,
  newAdmin,
  newAdult,
  newChild,
  newCode,
  newcomer,
  outcomeOf,
  placed,
  recordOf,
  rosterOf,
} from './accounts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

const twenty = <Made>(make: () => Promise<Made>) =>
  Promise.all(Array.from({length: 20}, make));

describe('creating a family', () => {
  test('makes the founder its admin on the free plan, with nothing on yet', async () => {
    const account = await newAccount(server);
    const roster = await account.call('createFamily', {
      name: '  The   Ortegas ',
      ...newcomer('Ana'),
    });

    expect(roster).toMatchObject({
      family: {
        name: 'The Ortegas',
        adminUserId: account.userId,
        planId: 'free',
        deviceLimit: 2,
      },
      members: [{displayName: 'Ana', role: 'admin', mode: 'full'}],
      devices: [{id: account.deviceId, channels: {call: 'needsPermission'}}],
    });
    expect(await rosterOf(account)).toEqual(roster);
  });

  test('is safe to repeat, and refuses a second family', async () => {
    const account = await newAccount(server);
    const create = (name: string) =>
      account.call('createFamily', {name, ...newcomer()});
    const [first, second] = await Promise.all([create('Home'), create('Home')]);

    expect(second).toEqual(first);
    await expect(create('Another')).rejects.toThrow('alreadyInFamily');
  });

  test.each([
    {name: ''},
    {name: 'x'.repeat(41)},
    {displayName: ' '},
    {planId: 'premium'},
  ])('refuses %j', async change => {
    const account = await newAccount(server);
    await expect(
      account.call('createFamily', {name: 'Home', ...newcomer(), ...change}),
    ).rejects.toThrow('invalidInput');
  });
});

describe('an invite', () => {
  test('admits one person, in Full mode, with the admin as their recipient', async () => {
    const admin = await newAdmin(server, {free: true});
    const code = await newCode(admin);
    const account = await newAccount(server);
    const roster = await join(
      account,
      ` ${formatInviteCode(code).toLowerCase()} `,
    );

    expect(code).toMatch(new RegExp(`^[${INVITE_ALPHABET}]{8}$`));
    expect(await recordOf(placed(account, roster))).toMatchObject({
      role: 'member',
      mode: 'full',
      trustedRecipientIds: [admin.memberId],
    });
    expect(await join(account, code)).toEqual(roster);
    // The family is also full, and the code's own fault comes first.
    await expect(join(await newAccount(server), code)).rejects.toThrow(
      'codeUsed',
    );
    await expect(admin.call('revokeInvite', {code})).rejects.toThrow(
      'codeUsed',
    );
  });

  test('lasts 48 hours, and is later cleared away', async () => {
    const admin = await newAdmin(server);
    const [early, late] = [await newCode(admin), await newCode(admin)];
    server.clock.advance(48 * HOUR - 10 * MINUTE);
    await join(await newAccount(server), early);
    server.clock.advance(10 * MINUTE);
    await server.runJobs();

    await expect(join(await newAccount(server), late)).rejects.toThrow(
      'codeExpired',
    );
    expect(await admin.call('listInvites', {})).toEqual([]);
    server.clock.advance(15 * DAY);
    await server.runJobs();
    expect((await server.db.collection('invites').get()).size).toBe(0);
  });

  test('can be revoked, but only by its own family', async () => {
    const [admin, stranger] = [await newAdmin(server), await newAdmin(server)];
    const code = await newCode(admin);
    await stranger.call('revokeInvite', {code});
    await expect(join(stranger, code)).rejects.toThrow('alreadyInFamily');
    expect(await admin.call('listInvites', {})).toMatchObject([{code}]);

    await admin.call('revokeInvite', {code});
    await admin.call('revokeInvite', {code});
    await expect(join(await newAccount(server), code)).rejects.toThrow(
      'codeUnknown',
    );
  });

  test('is made once for a repeated request, and at most 20 are open', async () => {
    const admin = await newAdmin(server);
    const ask = () => admin.call('createInvite', {requestId: 'first'});
    expect(await ask()).toEqual(await ask());
    for (let open = 1; open < 20; open++) {
      await newCode(admin);
    }
    await expect(newCode(admin)).rejects.toThrow('tooManyInvites');
  });

  test('dies with the admin who made it', async () => {
    const first = await newAdmin(server);
    const heir = await newAdult(server, first);
    const kept = await newCode(first);
    const takeover = await newCode(first, heir.memberId);
    await first.call('transferAdmin', {memberId: heir.memberId});
    await expect(join(await newAccount(server), takeover)).rejects.toThrow(
      'codeUnknown',
    );

    await heir.call('removeMember', {memberId: first.memberId});
    await expect(join(first, kept)).rejects.toThrow('codeUnknown');
  });

  test('moves a child to a new phone on a full plan, and shuts the old one out', async () => {
    const admin = await newAdmin(server, {free: true});
    const child = await newChild(server, admin);
    const superseded = await newCode(admin, child.memberId);
    const account = await newAccount(server);
    const roster = await join(account, await newCode(admin, child.memberId));

    expect(roster.members[1]).toMatchObject({
      id: child.memberId,
      userId: account.userId,
      mode: 'kid',
    });
    expect(roster.devices.map(({id}) => id)).toEqual([
      admin.deviceId,
      account.deviceId,
    ]);
    expect(roster.family.departures).toBe(1);
    expect(await rosterOf(child)).toBeNull();
    await expect(join(child, superseded)).rejects.toThrow('codeUnknown');
    await expect(newCode(admin, admin.memberId)).rejects.toThrow('notAllowed');
  });

  test('cannot take over a member who becomes the admin while it is being used', async () => {
    const admin = await newAdmin(server);
    const heir = await newAdult(server, admin);
    const code = await newCode(admin, heir.memberId);
    const joiner = await newAccount(server);
    // A join's first transaction counts the guess, and its second changes the family.
    const run = server.db.runTransaction.bind(server.db);
    const transactions = jest
      .spyOn(server.db, 'runTransaction')
      .mockImplementationOnce(run)
      .mockImplementationOnce(async work => {
        await admin.call('transferAdmin', {memberId: heir.memberId});
        return run(work);
      });

    const outcome = await outcomeOf(join(joiner, code));
    transactions.mockRestore();
    expect(outcome).toBe('codeUnknown');
    expect(await recordOf(heir)).toMatchObject({role: 'admin'});
  });

  test('goes with the member that it was for, even before the clean-up', async () => {
    const admin = await newAdmin(server);
    const {memberId} = await newAdult(server, admin);
    const code = await newCode(admin, memberId);
    const stored = await server.db.doc(`invites/${code}`).get();
    await admin.call('removeMember', {memberId});
    expect(await admin.call('listInvites', {})).toEqual([]);

    await stored.ref.set(stored.data()!);
    await expect(join(await newAccount(server), code)).rejects.toThrow(
      'codeUnknown',
    );
  });

  test("cannot be used to take over another phone's record", async () => {
    const admin = await newAdmin(server);
    const account = await newAccount(server);
    const request = {code: await newCode(admin), ...newcomer()};
    await expect(
      account.call('joinFamily', request, admin.deviceId),
    ).rejects.toThrow('notAllowed');
  });
});

describe('guessing', () => {
  test('five wrong codes lock joining and upgrading for an hour', async () => {
    const code = await newCode(await newAdmin(server));
    const guesser = await newAccount(server);
    const ways = [
      (guess: string) => join(guesser, guess),
      (guess: string) => guesser.call('checkUpgrade', {code: guess}),
      (guess: string) =>
        guesser.call('redeemPurchase', {code: guess, receipt: 'none'}),
    ];
    for (const index of [0, 1, 2, 0, 1]) {
      await expect(ways[index]!('AAAA2222')).rejects.toThrow('codeUnknown');
    }
    for (const way of ways) {
      await expect(way(code)).rejects.toThrow('tooManyCodes');
    }
    server.clock.advance(HOUR);
    expect((await join(guesser, code)).members).toHaveLength(2);
  });

  test('guesses sent together get no extra tries', async () => {
    const guesser = await newAccount(server);
    const guess = () => outcomeOf(join(guesser, 'AAAA2222'));
    for (let tries = 0; tries < 4; tries++) {
      await guess();
    }
    const outcomes = await Promise.all([guess(), guess(), guess()]);
    expect(outcomes.sort()).toEqual([
      'codeUnknown',
      'tooManyCodes',
      'tooManyCodes',
    ]);
  });
});

describe('of 20 simultaneous joins, exactly one succeeds', () => {
  test('on one code', async () => {
    const admin = await newAdmin(server);
    const code = await newCode(admin);
    const accounts = await twenty(() => newAccount(server));
    const outcomes = await Promise.all(
      accounts.map(account => outcomeOf(join(account, code))),
    );

    expect(outcomes.sort()).toEqual([...Array(19).fill('codeUsed'), 'done']);
    expect((await rosterOf(admin)).members).toHaveLength(2);
  });

  test('for the last device slot, and the others keep their codes', async () => {
    const admin = await newAdmin(server, {free: true});
    const accounts = await twenty(() => newAccount(server));
    const codes: string[] = [];
    while (codes.length < 20) {
      codes.push(await newCode(admin));
    }
    const outcomes = await Promise.all(
      accounts.map((account, index) => outcomeOf(join(account, codes[index]!))),
    );

    expect(outcomes.sort()).toEqual([...Array(19).fill('deviceLimit'), 'done']);
    expect((await rosterOf(admin)).devices).toHaveLength(2);
    expect(await admin.call('listInvites', {})).toHaveLength(19);
  });
});
