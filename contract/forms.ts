import {z} from 'zod';
import {findInviteCode} from './invites';

export const MAX_NAME_LENGTH = 40;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

export type FieldProblem =
  | 'required'
  | 'nameTooLong'
  | 'invalidCode'
  | 'invalidEmail'
  | 'passwordTooShort'
  | 'passwordTooLong';

const problem = (error: FieldProblem): {error: FieldProblem} => ({error});

// Control and direction marks could disguise a name or reorder the sentence around it.
const UNPRINTABLE =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Joiners belong inside some words and emoji, but are no name by themselves. */
const SOMETHING_VISIBLE = /[^\s\u200c-\u200d\u3164]/;

const tidy = (typed: string): string =>
  typed.replace(UNPRINTABLE, '').normalize('NFC').replace(/\s+/g, ' ').trim();

const name = z
  .string()
  .overwrite(tidy)
  .regex(SOMETHING_VISIBLE, problem('required'))
  .refine(text => [...text].length <= MAX_NAME_LENGTH, problem('nameTooLong'));

/** Each input's rules, shared by its form and the server. */
export const formFields = {
  familyName: name,
  personName: name,
  inviteCode: z
    .string()
    .overwrite(tidy)
    .min(1, problem('required'))
    .overwrite(typed => findInviteCode(typed) ?? '')
    .min(1, problem('invalidCode')),
  email: z
    .string()
    .overwrite(tidy)
    .toLowerCase()
    .min(1, problem('required'))
    .max(254, problem('invalidEmail'))
    .pipe(z.email(problem('invalidEmail'))),
  /** For signing in: a password set through a reset may be shorter than we ask for. */
  password: z.string().min(1, problem('required')),
  newPassword: z
    .string()
    .min(1, problem('required'))
    .min(MIN_PASSWORD_LENGTH, problem('passwordTooShort'))
    .max(MAX_PASSWORD_LENGTH, problem('passwordTooLong')),
};

export type FieldName = keyof typeof formFields;

/** The tidied value, or the first thing wrong with it. */
export function checkField(
  field: FieldName,
  typed: string,
): {value: string} | {problem: FieldProblem} {
  const result = formFields[field].safeParse(typed);
  return result.success
    ? {value: result.data}
    : {problem: result.error.issues[0]?.message as FieldProblem};
}
