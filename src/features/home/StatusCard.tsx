import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../navigation/routes';
import {Button, Card, IconTile, Stack, Text} from '../../shared/components';
import {useLargeText} from '../../shared/theme';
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
  const largeText = useLargeText();
  const {icon, tone} = LOOKS[summary];
  return (
    <Card tone={tone} testID="protection-status">
      <Stack row={!largeText}>
        <IconTile name={icon} tone={tone} solid />
        <Text variant="figure" role="heading" aria-level={2}>
          {t(`home.status.${summary}.title`)}
        </Text>
      </Stack>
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
