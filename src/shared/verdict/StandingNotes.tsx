import type {ReactElement} from 'react';
import {WHOLE_FAMILY} from '@kithbell/contract/lists';
import {useTranslation} from 'react-i18next';
import {ErrorState, Point, Stack} from '../components';
import {BlockGapNote} from '../lists/BlockGapNote';
import type {Standing} from './useStanding';

export function StandingNotes({
  blocks,
  safeMarks,
  report,
  flagged,
}: Standing & {flagged: boolean}): ReactElement {
  const {t} = useTranslation();
  const forFamily = blocks.some(({owner}) => owner === WHOLE_FAMILY);
  return (
    <Stack gap="sm" aria-live="polite">
      {blocks.length > 0 && (
        <Point icon="block" color="accent">
          {t(
            forFamily
              ? 'check.standing.blockedForFamily'
              : 'check.standing.blocked',
          )}
        </Point>
      )}
      {blocks[0] && <BlockGapNote kind={blocks[0].subject.kind} />}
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
      {flagged && (
        <Point icon="bell" color="accent">
          {t('check.standing.flagged')}
        </Point>
      )}
    </Stack>
  );
}
