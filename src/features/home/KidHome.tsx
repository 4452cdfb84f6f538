import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {CAPABILITIES} from '../../domain/capabilities';
import {Appear, Notice} from '../../shared/components';
import {useHousehold, useServices} from '../../shared/hooks';
import {TipOfTheDay} from '../../shared/tips/TipOfTheDay';
import {AskForHelp} from './AskForHelp';
import {protectionSummary} from './protectionSummary';
import {Reminders} from './Reminders';
import {StatusCard} from './StatusCard';

export function KidHome(): ReactElement {
  const {t} = useTranslation();
  const {core, coverage, lists} = useServices();
  const {me, nameOf} = useHousehold();
  const summary = useStore(coverage.state, protectionSummary);
  const callsScreened = useStore(
    coverage.state,
    ({channels}) => channels.call === 'on',
  );
  const enforced = useStore(
    lists.state,
    ({activeMode}) => activeMode === 'kid',
  );
  const limitsCalls =
    enforced &&
    callsScreened &&
    CAPABILITIES[core.ports.phone.platform].kid.call.possible;
  return (
    <>
      <Appear>
        <AskForHelp />
      </Appear>
      <Notice
        testID="kid-banner"
        icon="child"
        tone="neutral"
        title={t('home.kid.setBy', {name: nameOf(me.modeSetBy)})}
        message={t(limitsCalls ? 'home.kid.limited' : 'home.kid.notLimited')}
      />
      {(summary === 'off' || summary === 'partlyOff') && (
        <StatusCard summary={summary} />
      )}
      <Reminders />
      <TipOfTheDay />
    </>
  );
}
