import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CheckEvent} from '../../domain/types';
import {useAppNavigation} from '../../navigation/routes';
import {Row} from '../../shared/components';
import {useRegion} from '../../shared/hooks';
import {describeEventSubject} from '../../shared/i18n/describeVerdict';
import {CHANNEL_ICON, VERDICT_LOOK} from '../../shared/verdict/looks';
import {VerdictBadge} from '../../shared/verdict/VerdictBadge';

interface Props {
  event: CheckEvent;
  time: string;
}

export function EventRow({event, time}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const region = useRegion();
  const {channel, action, userOverride, result} = event;
  const facts = [t(`verdict.action.${channel}.${action}`), time];
  if (userOverride !== 'none') {
    facts.push(t(`activity.override.${userOverride}`));
  }
  return (
    <Row
      testID="event"
      icon={CHANNEL_ICON[channel]}
      tone={VERDICT_LOOK[result.verdict].tone}
      title={describeEventSubject(t, event, region)}
      subtitle={facts.join(' · ')}
      onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}>
      <VerdictBadge verdict={result.verdict} />
    </Row>
  );
}
