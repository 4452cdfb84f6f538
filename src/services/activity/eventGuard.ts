import {CHANNELS, MODES, VERDICTS} from '@kithbell/contract/vocabulary';
import type {CheckEvent} from '../../domain/types';
import {
  arrayOf,
  isBoolean,
  isNumber,
  isObject,
  isString,
  nullOr,
  oneOf,
  shapeOf,
} from '../core/guards';
import type {Guard} from '../core/types';
import {isSubject} from '../lists/subjectGuard';

const judged = {
  verdict: oneOf(VERDICTS),
  score: isNumber,
  sources: arrayOf(isString),
  reasons: arrayOf(isString),
};

const isPart = shapeOf({
  ...judged,
  role: isString,
  subject: nullOr(isSubject),
  reportable: isBoolean,
  reputation: nullOr(isObject),
});

// Codes are checked only as text: an unknown one cannot break a screen.
const isResult = shapeOf({
  ...judged,
  kind: isString,
  nextStep: isString,
  topic: isString,
  parts: arrayOf(isPart),
  target: nullOr(isSubject),
  realContact: nullOr(isObject),
  offline: isBoolean,
}) as Guard<CheckEvent['result']>;

export const isEvent = shapeOf<CheckEvent>({
  id: isString,
  channel: oneOf(CHANNELS),
  subjectHash: isString,
  displaySubject: isString,
  result: isResult,
  mode: oneOf(MODES),
  action: oneOf(['allowed', 'warned', 'blocked']),
  userOverride: oneOf(['none', 'false_alarm', 'flagged']),
  at: isNumber,
});
