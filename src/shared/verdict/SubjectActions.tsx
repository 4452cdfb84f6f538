import type {ReactElement} from 'react';
import {isRefusal} from '@kithbell/contract/errors';
import {useTranslation} from 'react-i18next';
import {formatSubject} from '../../domain/subjects';
import type {CheckEvent, Subject} from '../../domain/types';
import {warns} from '../../domain/verdicts';
import {ActionButton, ActionRow, Stack, Text} from '../components';
import {useRegion, useServices} from '../hooks';
import {useConfirmTrust} from '../lists/useConfirmTrust';
import {useRemoveEntries} from '../lists/useRemoveEntries';
import {BlockButton} from './BlockButton';
import {senderToBlock} from './senderToBlock';
import {StandingNotes} from './StandingNotes';
import {useStanding} from './useStanding';

interface Props {
  event: CheckEvent;
  target: Subject;
  /** A past event is flagged or called a false alarm; a fresh check is reported or marked safe. */
  past: boolean;
}

export function SubjectActions({event, target, past}: Props): ReactElement {
  const {t} = useTranslation();
  const {lists, reports, protection} = useServices();
  const confirmTrust = useConfirmTrust();
  const removeEntries = useRemoveEntries();
  const standing = useStanding(target);
  const subject = formatSubject(target, useRegion());
  const {safeMarks, report} = standing;
  const warned = warns(event.result);
  const sender = senderToBlock(event.result);
  const reported = report !== undefined && report.status !== 'refused';
  const flagged = event.userOverride === 'flagged';
  const markedSafe = safeMarks.length > 0;

  /** A refusal that stands in the notes below needs no toast on top of it. */
  function unlessNoted(error: unknown): void {
    const noted = reports.state.getState().reports.get(target.value)?.refusal;
    if (!noted || !isRefusal(error, noted)) {
      throw error;
    }
  }

  function reportScam(): Promise<void> {
    const sent = past ? protection.flag(event) : reports.report(target, 'scam');
    return sent.catch(unlessNoted);
  }

  async function trust(): Promise<void> {
    if (warned && !(await confirmTrust(target))) {
      return;
    }
    await (past
      ? protection.reportFalseAlarm(event).catch(unlessNoted)
      : lists.markSafe(target));
  }

  return (
    <Stack gap="sm">
      {event.result.parts.length > 1 && (
        <Text variant="caption">{t('check.actsOn', {subject})}</Text>
      )}
      <ActionRow>
        <BlockButton subject={target} />
        {!(past ? flagged : reported) && (
          <ActionButton
            icon="flag"
            label={t(past ? 'check.flag' : 'check.report')}
            action={reportScam}
          />
        )}
        {reported && (
          <ActionButton
            icon="undo"
            label={t('check.withdraw')}
            action={() => reports.withdraw(target)}
          />
        )}
        {markedSafe && (
          <ActionButton
            icon="undo"
            label={t('check.unmark')}
            action={() => removeEntries(safeMarks)}
          />
        )}
        {!markedSafe && (warned || !past) && (
          <ActionButton
            icon="shieldCheck"
            label={t(past ? 'check.falseAlarm' : 'check.markSafe')}
            action={trust}
          />
        )}
      </ActionRow>
      <StandingNotes {...standing} flagged={flagged} />
      {sender && <BlockButton subject={sender} isSender />}
    </Stack>
  );
}
