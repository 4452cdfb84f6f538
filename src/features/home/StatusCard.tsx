import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../navigation/routes';
import {Button, Card, CardHeading, Text} from '../../shared/components';
import type {Look} from '../../shared/verdict/looks';
import type {ProtectionSummary} from './protectionSummary';

const LOOKS: Record<ProtectionSummary, Look> = {
  reading: {icon: 'shield', tone: 'neutral'},
  off: {icon: 'shieldAlert', tone: 'warning'},
  partlyOff: {icon: 'shieldAlert', tone: 'warning'},
  muted: {icon: 'bellOff', tone: 'warning'},
  unconfirmed: {icon: 'shield', tone: 'accent'},
  callsAndTexts: {icon: 'shieldCheck', tone: 'good'},
  on: {icon: 'shieldCheck', tone: 'good'},
};

export function StatusCard({
  summary,
}: {
  summary: ProtectionSummary;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {icon, tone} = LOOKS[summary];
  return (
    <Card tone={tone} testID="protection-status">
      <CardHeading icon={icon} tone={tone}>
        <Text variant="figure" role="heading" aria-level={2}>
          {t(`home.status.${summary}.title`)}
        </Text>
      </CardHeading>
      <Text>{t(`home.status.${summary}.message`)}</Text>
      {tone === 'warning' && (
        <Button
          variant="outlined"
          tone="warning"
          label={t('home.fix')}
          onPress={() => navigation.navigate('Permissions')}
        />
      )}
    </Card>
  );
}
