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
  const {parts} = event.result;
  const warned = warns(event.result);
  const sender = parts.find(
    ({role, reportable, verdict}) =>
      role === 'sender' && reportable && verdict !== 'safe',
  )?.subject;
  const reported = report !== undefined && report.status !== 'refused';
  const flagged = event.userOverride === 'flagged';

  async function onceSure(trust: () => Promise<void>): Promise<void> {
    if (!warned || (await confirmTrust(target))) {
      await trust();
    }
  }

  /** A refusal that stands in the notes below needs no toast on top of it. */
  function unlessNoted(error: unknown): void {
    const noted = reports.state.getState().reports.get(target.value)?.refusal;
    if (!noted || !isRefusal(error, noted)) {
      throw error;
    }
  }

  const trustButton = past ? (
    warned && (
      <ActionButton
        icon="shieldCheck"
        label={t('check.falseAlarm')}
        action={() =>
          onceSure(() => protection.reportFalseAlarm(event).catch(unlessNoted))
        }
      />
    )
  ) : (
    <ActionButton
      icon="shieldCheck"
      label={t('check.markSafe')}
      action={() => onceSure(() => lists.markSafe(target))}
    />
  );

  return (
    <Stack gap="sm">
      {parts.length > 1 && (
        <Text variant="caption">{t('check.actsOn', {subject})}</Text>
      )}
      <ActionRow>
        <BlockButton subject={target} />
        {past && !flagged && (
          <ActionButton
            icon="flag"
            label={t('check.flag')}
            action={() => protection.flag(event).catch(unlessNoted)}
          />
        )}
        {!past && !reported && (
          <ActionButton
            icon="flag"
            label={t('check.report')}
            action={() => reports.report(target, 'scam').catch(unlessNoted)}
          />
        )}
        {reported && (
          <ActionButton
            icon="undo"
            label={t('check.withdraw')}
            action={() => reports.withdraw(target)}
          />
        )}
        {safeMarks.length > 0 ? (
          <ActionButton
            icon="undo"
            label={t('check.unmark')}
            action={() => removeEntries(safeMarks)}
          />
        ) : (
          trustButton
        )}
      </ActionRow>
      <StandingNotes {...standing} flagged={flagged} />
      {warned && sender && sender.value !== target.value && (
        <BlockButton subject={sender} isSender />
      )}
    </Stack>
  );
}
