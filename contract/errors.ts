/** Every way that an action can be refused, with the HTTP status that carries it. */
export const REFUSAL_STATUS = {
  unauthenticated: 401,
  invalidInput: 400,
  tooLarge: 413,
  rateLimited: 429,
  unavailable: 503,
  notFound: 404,
  conflict: 409,

  notMember: 403,
  unknownPhone: 403,
  adminOnly: 403,
  adultsOnly: 403,
  notAllowed: 403,

  alreadyInFamily: 409,
  codeUnknown: 404,
  codeExpired: 410,
  codeUsed: 409,
  tooManyCodes: 429,
  tooManyInvites: 409,
  transferAdminFirst: 409,
  kidNeedsTrustedNumber: 409,
  kidNeedsAdult: 409,
  recipientMustBeAdult: 409,
  adminStillActive: 409,

  deviceLimit: 402,
  familyFull: 409,
  premiumRequired: 402,
  notOnSale: 409,
  purchaseRefused: 402,
  purchaseInUse: 409,

  notLinked: 409,
  listFull: 409,
  emergencyNumber: 400,
  sharedHost: 400,
  dailyReportLimit: 429,

  signInRefused: 401,
  wrongEmailOrPassword: 401,
  emailInUse: 409,
  saveFailed: 507,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** An expected failure, on the server or the phone. Screens translate its code. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
  }
}

export function isRefusal(
  error: unknown,
  ...codes: RefusalCode[]
): error is Refusal {
  return (
    error instanceof Refusal &&
    (codes.length === 0 || codes.includes(error.code))
  );
}
