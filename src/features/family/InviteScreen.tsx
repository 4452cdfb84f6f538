import {useEffect, useState, type ReactElement} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation, useParams} from '../../navigation/routes';
import {
  Card,
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
  Point,
  Screen,
  Section,
} from '../../shared/components';
import {useHousehold, useServices} from '../../shared/hooks';
import {InviteCard} from './InviteCard';
import {NoRoomNotice} from './NoRoomNotice';
import {OpenInvites} from './OpenInvites';
import {useInvites} from './useInvites';

/** The admin is usually still here when the code is used, so linking follows at once. */
function useLinkingOnArrival(): void {
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const {devices} = useHousehold();
  const [knownIds] = useState(() => devices.map(({id}) => id));
  const deviceId = useStore(useServices().keys.state, ({linkableDeviceIds}) =>
    linkableDeviceIds.find(id => !knownIds.includes(id)),
  );
  useEffect(() => {
    if (deviceId && focused) {
      navigation.replace('LinkPhone', {deviceId});
    }
  }, [deviceId, focused, navigation]);
}

export function InviteScreen(): ReactElement {
  const {t} = useTranslation();
  const {nameOf} = useHousehold();
  const replaceMemberId = useParams<'Invite'>()?.replaceMemberId;
  const {open, current, load, create, revoke} = useInvites(replaceMemberId);
  useLinkingOnArrival();
  const title = t(
    replaceMemberId ? 'family.invite.titleFor' : 'family.invite.title',
  );
  const newCode = {
    icon: 'add',
    label: t('family.invite.another'),
    busy: create.busy,
    onPress: create.run,
  } as const;

  if (!open) {
    return (
      <Screen title={title}>
        {load.error ? (
          <ErrorState message={load.error} onRetry={load.run} />
        ) : (
          <LoadingState label={t('family.invite.making')} />
        )}
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      {replaceMemberId ? (
        <Notice
          message={t('family.invite.replaces', {name: nameOf(replaceMemberId)})}
        />
      ) : (
        <NoRoomNotice />
      )}
      {current ? (
        <>
          <InviteCard invite={current} newCode={newCode} />
          <Section title={t('family.invite.how')}>
            <Card>
              <Point icon="device" color="accent">
                {t('family.invite.install')}
              </Point>
              <Point icon="key" color="accent">
                {t('family.invite.enter')}
              </Point>
              <Point icon="link" color="accent">
                {t('family.invite.compare')}
              </Point>
            </Card>
          </Section>
        </>
      ) : (
        <EmptyState
          icon="key"
          title={t('family.invite.none.title')}
          message={t('family.invite.none.message')}
          action={newCode}
        />
      )}
      {open.length > 0 && <OpenInvites invites={open} revoke={revoke} />}
    </Screen>
  );
}
