import {Refusal} from '@kithbell/contract/errors';
import {type Family} from '@kithbell/contract/family';
import {INVITE_ALPHABET, INVITE_CODE_LENGTH} from '@kithbell/contract/invites';
import {HOUR} from '@kithbell/contract/time';
import type {Instant} from '@kithbell/contract/vocabulary';
import {randomInt} from 'node:crypto';
import {readDocument, readFamily} from '../core/reading';
import type {ServerContext} from '../core/types';
import {
  guessesPath,
  invitePath,
  type CodeGuesses,
  type Invite,
} from './records';

const WRONG_CODES_AN_HOUR = 5;

export function newInviteCode(): string {
  return Array.from(
    {length: INVITE_CODE_LENGTH},
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');
}

/** A former admin must not keep a code that takes over a member, who may by now be the admin. */
export function isHonoured(invite: Invite, family: Family): boolean {
  return !invite.replaceMemberId || invite.createdBy === family.adminUserId;
}

/** Counted in a transaction, so that guesses sent together get no extra tries. */
function guess(
  {db, now}: ServerContext,
  userId: string,
  code: string,
): Promise<Invite | undefined> {
  const path = guessesPath(userId);
  return db.runTransaction(async transaction => {
    const earlier = await readDocument<CodeGuesses>(db, path, transaction);
    const recent = earlier?.wrongAt.filter(at => now() - at < HOUR) ?? [];
    if (recent.length >= WRONG_CODES_AN_HOUR) {
      throw new Refusal('tooManyCodes');
    }
    const invite = await readDocument<Invite>(db, invitePath(code));
    if (!invite) {
      const guesses: CodeGuesses = {
        wrongAt: [...recent, now()],
        expiresAt: now() + HOUR,
      };
      transaction.set(db.doc(path), guesses);
    }
    return invite;
  });
}

/** Every code from outside a family is looked up here, so that each wrong one counts. */
export async function findInvite(
  context: ServerContext,
  userId: string,
  code: string,
): Promise<{invite: Invite; family: Family}> {
  const invite = await guess(context, userId, code);
  const family = invite && (await readFamily(context.db, invite.familyId));
  if (!invite || !family || !isHonoured(invite, family)) {
    throw new Refusal('codeUnknown');
  }
  return {invite, family};
}

export function requireLive(
  invite: Invite | undefined,
  now: Instant,
): asserts invite is Invite {
  if (!invite) {
    throw new Refusal('codeUnknown');
  }
  if (invite.usedBy) {
    throw new Refusal('codeUsed');
  }
  if (invite.expiresAt <= now) {
    throw new Refusal('codeExpired');
  }
}
