import {readDocument} from '../core/reading';
import type {Handler} from '../core/types';
import {PREFIXES, type PrefixDocument} from './documents';

/** Any signed-in account may ask, so that this is the only read. */
export const lookup: Handler<'lookup'> = async ({prefix}, _caller, {db}) => {
  const stored = await readDocument<PrefixDocument>(
    db,
    `${PREFIXES}/${prefix}`,
  );
  return stored?.entries ?? [];
};
