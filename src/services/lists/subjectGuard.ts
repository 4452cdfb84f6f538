import {SUBJECT_KINDS} from '@kithbell/contract/vocabulary';
import type {Subject} from '../../domain/types';
import {isString, oneOf, shapeOf} from '../core/guards';

export const isSubject = shapeOf<Subject>({
  kind: oneOf(SUBJECT_KINDS),
  value: isString,
});
