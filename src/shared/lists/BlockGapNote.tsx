import type {ReactElement} from 'react';
import type {SubjectKind} from '@kithbell/contract/vocabulary';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Point} from '../components';
import {useServices} from '../hooks';
import {hasBlockGap} from './blockGap';

/** Without this, "Blocked" would promise more than the phone does. */
export function BlockGapNote({kind}: {kind: SubjectKind}): ReactElement | null {
  const {t} = useTranslation();
  const {core, coverage} = useServices();
  const getsThrough = useStore(coverage.state, ({channels}) =>
    hasBlockGap(kind, core.ports.phone.platform, channels),
  );
  return getsThrough ? (
    <Point icon="warning" color="warning" variant="caption">
      {t(`blocklist.gap.${kind}`)}
    </Point>
  ) : null;
}
