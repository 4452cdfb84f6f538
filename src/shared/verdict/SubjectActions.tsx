import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatSubject} from '../../domain/subjects';
import type {CheckEvent, Subject} from '../../domain/types';
import {
  ActionButton,
  ActionRow,
  Point,
  Stack,
  Text,
  useConfirm,
} from '../components';
import {useRegion, useServices} from '../hooks';
import {StandingNotes} from './StandingNotes';
import {useRemoveEntries} from './useRemoveEntries';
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
  const confirm = useConfirm();
  const removeEntries = useRemoveEntries();
  const standing = useStanding(target);
  const subject = formatSubject(target, useRegion());
  const {blocks, safeMarks, report} = standing;
  const {verdict, parts} = event.result;
  const warned = verdict === 'scam' || verdict === 'suspicious';
  const reported = report !== undefined && report.status !== 'refused';
  const flagged = event.userOverride === 'flagged';

  async function onceSure(trust: () => Promise<void>): Promise<void> {
    const question = {
      title: t('check.sure.title'),
      message: t('check.sure.message', {subject}),
      confirmLabel: t('check.sure.confirm'),
      destructive: true,
    };
    if (!warned || (await confirm(question))) {
      await trust();
    }
  }

  const blockButton =
    blocks.length > 0 ? (
      <ActionButton
        icon="undo"
        label={t('check.unblock')}
        action={() => removeEntries(blocks)}
      />
    ) : (
      <ActionButton
        icon="block"
        label={t('check.block')}
        action={() => lists.block(target)}
      />
    );
  const trustButton = past ? (
    warned && (
      <ActionButton
        icon="shieldCheck"
        label={t('check.falseAlarm')}
        action={() => onceSure(() => protection.reportFalseAlarm(event))}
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
        {blockButton}
        {past && !flagged && (
          <ActionButton
            icon="flag"
            label={t('check.flag')}
            action={() => protection.flag(event)}
          />
        )}
        {!past && !reported && (
          <ActionButton
            icon="flag"
            label={t('check.report')}
            action={() => reports.report(target, 'scam')}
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
      <Stack gap="sm" aria-live="polite">
        <StandingNotes {...standing} />
        {flagged && (
          <Point icon="bell" color="accent">
            {t('check.standing.flagged')}
          </Point>
        )}
      </Stack>
    </Stack>
  );
}
