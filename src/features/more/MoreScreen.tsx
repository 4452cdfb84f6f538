import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import {
  Row,
  RowGroup,
  Screen,
  type BadgeProps,
  type IconName,
} from '../../shared/components';
import {useHousehold, useServices} from '../../shared/hooks';

type Destination =
  | 'Activity'
  | 'Blocklist'
  | 'Tips'
  | 'AlreadyPaid'
  | 'Plan'
  | 'Permissions'
  | 'Settings';

interface LinkProps {
  to: Destination;
  icon: IconName;
  badge?: BadgeProps;
}

function LinkRow({to, ...look}: LinkProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row
      {...look}
      title={t(`home.more.${to}.title`)}
      subtitle={t(`home.more.${to}.line`)}
      onPress={() => navigation.navigate(to)}
    />
  );
}

export function MoreScreen(): ReactElement {
  const {t} = useTranslation();
  const {isKid, family} = useHousehold();
  const needsPermission = useStore(useServices().coverage.state, ({channels}) =>
    Object.values(channels).includes('needsPermission'),
  );
  return (
    <Screen title={t('common.tabs.More')}>
      <RowGroup>
        <LinkRow to="Activity" icon="activity" />
        {!isKid && <LinkRow to="Blocklist" icon="block" />}
      </RowGroup>
      {!isKid && (
        <RowGroup>
          <LinkRow to="Tips" icon="bulb" />
          <LinkRow to="AlreadyPaid" icon="help" />
        </RowGroup>
      )}
      <RowGroup>
        {!isKid && (
          <LinkRow
            to="Plan"
            icon="star"
            badge={{label: t(`plan.name.${family.planId}`), tone: 'accent'}}
          />
        )}
        <LinkRow
          to="Permissions"
          icon="shield"
          badge={
            needsPermission
              ? {label: t('home.more.toFix'), tone: 'warning'}
              : undefined
          }
        />
        <LinkRow to="Settings" icon="settings" />
      </RowGroup>
    </Screen>
  );
}
