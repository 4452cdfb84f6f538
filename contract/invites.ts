import {HOUR} from './time';
import type {Instant} from './vocabulary';

export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME = 48 * HOUR;
/** Leaves out 0, O, 1, I and L, and the letters that pass for 8, 5 and 2. */
export const INVITE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY23456789';

export interface OpenInvite {
  code: string;
  expiresAt: Instant;
  /** Set when the code moves an existing member to a new phone. */
  replaceMemberId: string | null;
}

const IN_LINK = /kithbell:\/\/join\/([a-z\d]{4}-?[a-z\d]{4})(?![a-z\d])/i;
const IN_SENTENCE = new RegExp(
  `\\b[${INVITE_ALPHABET}]{4}[ \\-\\u2010-\\u2015]?[${INVITE_ALPHABET}]{4}\\b`,
  'g',
);
/** Spaces, dashes, quotation marks, full stops and invisible marks. */
const DECORATION =
  /[\s\-_.,"'\u00ad\u200b-\u201f\u202a-\u202e\u2060-\u2069\u2212]/g;

const bare = (text: string): string =>
  text.replace(DECORATION, '').toUpperCase();

/** In two groups, for reading aloud. */
export const formatInviteCode = (code: string): string =>
  `${code.slice(0, 4)}-${code.slice(4)}`;

export const inviteLink = (code: string): string => `kithbell://join/${code}`;

/** Reads a typed code, a link or a whole pasted invitation. Null unless it holds exactly one code. */
export function findInviteCode(typed: string): string | null {
  const text = typed.normalize('NFKC');
  const alone = bare(IN_LINK.exec(text)?.[1] ?? text);
  if (/^[A-Z\d]{8}$/.test(alone)) {
    return alone;
  }
  const [code, another] = new Set(text.match(IN_SENTENCE)?.map(bare));
  return code && !another ? code : null;
}
