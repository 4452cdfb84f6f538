import type {ReactElement} from 'react';
import type {ProtectedChannel} from '@kithbell/contract/vocabulary';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import {Row, RowGroup} from '../../shared/components';
import {useHousehold, useServices} from '../../shared/hooks';
import {useUpgrade} from '../../shared/upgrade/UpgradeProvider';
import {CHANNEL_ICON, CHANNEL_STATUS_LOOK} from '../../shared/verdict/looks';

function ChannelCard({channel}: {channel: ProtectedChannel}): ReactElement {
  const {t} = useTranslation();
  const {coverage, core} = useServices();
  const {me} = useHousehold();
  const {channels, webFilter} = useStore(coverage.state);
  const navigation = useAppNavigation();
  const upgrade = useUpgrade();
  const {platform} = core.ports.phone;
  const status = channels[channel];

  function explain(): string {
    switch (status) {
      case 'on':
        return t(`home.channelOn.${platform}.${channel}`);
      case 'needsPermission':
        return t(`coverage.step.${channel}.lost`);
      case 'unconfirmed':
        return channel === 'web' && platform === 'ios'
          ? t('coverage.confirmInSafari')
          : t('coverage.cannotTell');
      case 'interrupted':
        return t(
          `coverage.interrupted.${webFilter === 'running' ? 'stopped' : webFilter}.cause`,
        );
      default:
        return t(`coverage.lock.${status}`);
    }
  }

  function open(): void {
    if (status === 'needsPremium') {
      void upgrade.offer('webFilter');
    } else if (status === 'notInMode') {
      navigation.navigate('MemberSettings', {memberId: me.id});
    } else {
      navigation.navigate('Permissions', {channel});
    }
  }

  return (
    <Row
      testID={`channel-${channel}`}
      icon={CHANNEL_ICON[channel]}
      title={t(`common.channels.${channel}`)}
      badge={{
        ...CHANNEL_STATUS_LOOK[status],
        label: t(`coverage.status.${status}`),
      }}
      subtitle={explain()}
      onPress={open}
    />
  );
}

export function ChannelCards(): ReactElement {
  return (
    <RowGroup>
      <ChannelCard channel="call" />
      <ChannelCard channel="sms" />
      <ChannelCard channel="web" />
    </RowGroup>
  );
}
