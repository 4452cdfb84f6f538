import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation, useParams} from '../../navigation/routes';
import {
  Button,
  EmptyState,
  Notice,
  Screen,
  Section,
} from '../../shared/components';
import {FreshStartNotice} from '../../shared/family/FreshStartNotice';
import {ModePicker} from '../../shared/family/ModePicker';
import {useHousehold, useServices} from '../../shared/hooks';
import {useOnline} from '../../shared/hooks/useOnline';
import {LinkCard} from './LinkCard';
import {useLinking} from './useLinking';

export function LinkPhoneScreen(): ReactElement {
  const {t} = useTranslation();
  const {core} = useServices();
  const {goBack} = useAppNavigation();
  const {devices, members, me, isAdmin} = useHousehold();
  const deviceId =
    useParams<'LinkPhone'>()?.deviceId ?? core.identity.deviceId();
  const online = useOnline();
  const linking = useLinking(deviceId);
  const device = devices.find(({id}) => id === deviceId);
  const member = members.find(({id}) => id === device?.memberId);

  if (!device || !member) {
    return (
      <Screen title={t('linking.title')}>
        <EmptyState
          icon="device"
          title={t('linking.gone.title')}
          message={t('linking.gone.message')}
        />
      </Screen>
    );
  }
  const finished = linking.step === 'linked' || linking.step === 'needless';
  const footer = finished && (
    <Button label={t('common.continue')} onPress={goBack} />
  );
  return (
    <Screen title={t('linking.title')} footer={footer}>
      {!online && !finished && (
        <Notice icon="offline" tone="warning" message={t('linking.offline')} />
      )}
      <LinkCard device={device} {...linking} />
      {!linking.digits && <FreshStartNotice />}
      {isAdmin && member.id !== me.id && (
        <Section title={t('family.mode.titleFor', {name: member.displayName})}>
          <ModePicker member={member} />
        </Section>
      )}
      {!finished && (
        <Button variant="quiet" label={t('linking.later')} onPress={goBack} />
      )}
    </Screen>
  );
}
