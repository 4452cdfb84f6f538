import type {ReactElement} from 'react';
import type {Channel} from '@kithbell/contract/vocabulary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatSubject} from '../../domain/subjects';
import type {AlertDetails} from '../../services/alerts/types';
import {Card, Point, Section, Text} from '../../shared/components';
import {useRegion} from '../../shared/hooks';
import {describeReason} from '../../shared/i18n/describeVerdict';

/** Plain text only: nothing here can be tapped, dialled or opened. */
export function AlertEvidence({
  details: {sender, domains, reasons},
  channel,
}: {
  details: AlertDetails;
  channel: Channel;
}): ReactElement {
  const {t} = useTranslation();
  const region = useRegion();
  // The first of these two already says the second.
  const told = reasons.includes('reportedSince')
    ? reasons.filter(reason => reason !== 'communityReports')
    : reasons;
  return (
    <Section title={t('inbox.details.title')}>
      <Card testID="evidence">
        {sender && (
          <Fact
            label={t('inbox.details.sender')}
            value={formatSubject(sender, region)}
          />
        )}
        {domains.map(domain => (
          <Fact key={domain} label={t('inbox.details.site')} value={domain} />
        ))}
        {told.map(reason => (
          <Point key={reason} icon="bullet">
            {describeReason(t, reason)}
          </Point>
        ))}
        {(channel === 'sms' || channel === 'manual') && (
          <Point icon="lock" variant="caption">
            {t('inbox.details.private')}
          </Point>
        )}
      </Card>
    </Section>
  );
}

function Fact({label, value}: {label: string; value: string}): ReactElement {
  return (
    <View accessible>
      <Text variant="caption">{label}</Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}
