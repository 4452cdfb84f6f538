/**
 * `stranger` is the admin of another family, and `unlinked` an adult for whom
 * nobody has vouched. `owner` is an adult member, whom every document in
 * the table is about.
 */
export const CALLERS = [
  'signedOut',
  'stranger',
  'removed',
  'child',
  'unlinked',
  'member',
  'admin',
  'owner',
] as const;

export type Caller = (typeof CALLERS)[number];

export type Operation = 'get' | 'list' | 'create' | 'update' | 'delete';

export type Allowed = Partial<Record<Operation, Caller[]>>;

export const OWNER: Caller[] = ['owner'];
export const ADULTS: Caller[] = ['member', 'admin', 'owner'];
export const FAMILY: Caller[] = ['child', 'unlinked', ...ADULTS];

const SERVER_ONLY: Allowed = {};

/**
 * A document of every collection, and who may do what with it. Everything else
 * is denied. `list` is a query of the whole collection.
 */
export const ALLOWED: Record<string, Allowed> = {
  'users/owner': {get: OWNER, update: OWNER},
  'memberships/owner': {get: OWNER},
  'subscriptions/home': {get: FAMILY},
  'families/home': {get: FAMILY},
  'families/home/members/owner-member': {get: FAMILY, list: FAMILY},
  'families/home/devices/owner-phone': {get: FAMILY, list: FAMILY},
  'families/home/alerts/one': {get: ADULTS, list: ADULTS},
  'families/home/keys/current': {get: FAMILY, list: FAMILY},
  'families/home/keyLinks/owner-phone': {get: FAMILY, list: FAMILY},
  'families/home/keyGrants/one': {get: OWNER},
  'families/home/listState/head': {get: FAMILY, list: FAMILY},
  'families/home/listEntries/one': SERVER_ONLY,

  'invites/ACDE2345': SERVER_ONLY,
  'codeGuesses/owner': SERVER_ONLY,
  'purchases/one': SERVER_ONLY,
  'erasures/one': SERVER_ONLY,

  'reports/one': SERVER_ONLY,
  'reportAllowances/one': SERVER_ONLY,
  'tallies/one': SERVER_ONLY,
  'reputation/9f86d': SERVER_ONLY,
  'verifiedRecords/one': SERVER_ONLY,
  'directory/organisations': SERVER_ONLY,
  'watchList/head': SERVER_ONLY,
  'watchListShards/0': SERVER_ONLY,
  'watchListDeltas/1': SERVER_ONLY,
  'watchListQueue/one': SERVER_ONLY,
  'watchListCandidates/one': SERVER_ONLY,
  'operatorLog/one': SERVER_ONLY,
};

export const COLLECTIONS = Object.keys(ALLOWED).map(path =>
  path.split('/').at(-2)!,
);
