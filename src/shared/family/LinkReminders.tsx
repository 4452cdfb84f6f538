import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import {Row} from '../components';
import {useHousehold, useServices} from '../hooks';
import {useNeedsLinking} from '../hooks/useNeedsLinking';
import {FinishLinkingRow} from './FinishLinkingRow';

/** A row for each link that this phone can finish. */
export function LinkReminders(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {devices, nameOf} = useHousehold();
  const {linkableDeviceIds} = useStore(useServices().keys.state);
  const needsLinking = useNeedsLinking();
  const waiting = devices.filter(({id}) => linkableDeviceIds.includes(id));
  return (
    <>
      {needsLinking && <FinishLinkingRow why={t('home.unlinked.line')} />}
      {waiting.map(({id, memberId, model}) => (
        <Row
          key={id}
          icon="link"
          tone="warning"
          title={t('home.waiting.title', {name: nameOf(memberId)})}
          subtitle={t('home.waiting.line', {model})}
          onPress={() => navigate('LinkPhone', {deviceId: id})}
        />
      ))}
    </>
  );
}
