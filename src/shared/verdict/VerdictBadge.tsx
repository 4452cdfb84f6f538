import type {ReactElement} from 'react';
import type {Verdict} from '@kithbell/contract/vocabulary';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {Badge, type BadgeProps} from '../components';
import {describeVerdict} from '../i18n/describeVerdict';
import {VERDICT_LOOK} from './looks';

/** For a Row's `badge`. */
export function verdictBadge(t: TFunction, verdict: Verdict): BadgeProps {
  return {...VERDICT_LOOK[verdict], label: describeVerdict(t, verdict)};
}

export function VerdictBadge({verdict}: {verdict: Verdict}): ReactElement {
  const {t} = useTranslation();
  return <Badge {...verdictBadge(t, verdict)} />;
}
