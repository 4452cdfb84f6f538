import {useMemo} from 'react';
import {WHOLE_FAMILY} from '@kithbell/contract/lists';
import {useStore} from 'zustand';
import type {Subject} from '../../domain/types';
import type {ListEntry} from '../../services/lists/types';
import type {OwnReport} from '../../services/reports/types';
import {useHousehold, useServices} from '../hooks';

export interface Standing {
  blocks: ListEntry[];
  safeMarks: ListEntry[];
  report: OwnReport | undefined;
}

/** What this member, or the family for them, has already done about a subject. */
export function useStanding({kind, value}: Subject): Standing {
  const {lists, reports} = useServices();
  const memberId = useHousehold().me.id;
  const entries = useStore(lists.state, state => state.entries);
  const report = useStore(reports.state, state => state.reports.get(value));
  const mine = useMemo(
    () =>
      entries.filter(
        ({subject, owner}) =>
          subject.value === value &&
          subject.kind === kind &&
          (owner === memberId || owner === WHOLE_FAMILY),
      ),
    [entries, kind, value, memberId],
  );
  return {
    blocks: mine.filter(({list}) => list === 'blocked'),
    safeMarks: mine.filter(({list}) => list === 'safe'),
    report,
  };
}
