import type {ReactElement} from 'react';
import {WHOLE_FAMILY} from '@kithbell/contract/lists';
import {useTranslation} from 'react-i18next';
import {ErrorState, Point} from '../components';
import type {Standing} from './useStanding';

export function StandingNotes({
  blocks,
  safeMarks,
  report,
}: Standing): ReactElement {
  const {t} = useTranslation();
  const forFamily = blocks.some(({owner}) => owner === WHOLE_FAMILY);
  return (
    <>
      {blocks.length > 0 && (
        <Point icon="block" color="accent">
          {t(
            forFamily
              ? 'check.standing.blockedForFamily'
              : 'check.standing.blocked',
          )}
        </Point>
      )}
      {safeMarks.length > 0 && (
        <Point icon="shieldCheck" color="accent">
          {t(
            blocks.length > 0
              ? 'check.standing.blockWins'
              : 'check.standing.markedSafe',
          )}
        </Point>
      )}
      {report &&
        (report.status === 'refused' ? (
          <ErrorState message={t(`errors.${report.refusal ?? 'unexpected'}`)} />
        ) : (
          <Point
            icon="flag"
            color="accent">{`${t(`check.standing.reported.${report.label}`)} ${t(`check.standing.report.${report.status}`)}`}</Point>
        ))}
    </>
  );
}
