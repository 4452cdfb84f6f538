import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import type {NoticeCategory} from '../../ports/Notifier';
import {
  Notice,
  RowGroup,
  Section,
  SwitchRow,
  useConfirm,
} from '../../shared/components';
import {useAction, useServices} from '../../shared/hooks';

const CATEGORIES: NoticeCategory[] = [
  'warnings',
  'blockedCalls',
  'familyAlerts',
  'familyHealth',
];

export function NotificationChoices(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const blockedByPhone = useStore(useServices().coverage.state, ({steps}) =>
    steps.some(({kind, status}) => kind === 'notify' && status !== 'granted'),
  );
  return (
    <Section
      title={t('settings.notifications.title')}
      hint={t('settings.notifications.hint')}>
      {blockedByPhone && (
        <Notice
          icon="bellOff"
          tone="warning"
          message={t('settings.notifications.blocked')}
          action={{
            label: t('coverage.title'),
            onPress: () => navigate('Permissions'),
          }}
        />
      )}
      <RowGroup>
        {CATEGORIES.map(category => (
          <CategorySwitch key={category} category={category} />
        ))}
      </RowGroup>
    </Section>
  );
}

function CategorySwitch({category}: {category: NoticeCategory}): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const confirm = useConfirm();
  const {notifications} = useStore(settings.state);
  const choose = useAction(async (on: boolean) => {
    const agreed =
      on ||
      (category !== 'warnings' && category !== 'familyAlerts') ||
      (await confirm({
        title: t('settings.notifications.mute.title'),
        message: t(`settings.notifications.mute.${category}`),
        confirmLabel: t('settings.notifications.mute.yes'),
        destructive: true,
      }));
    if (agreed) {
      await settings.update({
        notifications: {...notifications, [category]: on},
      });
    }
  });
  return (
    <SwitchRow
      title={t(`phoneNotices.category.${category}`)}
      subtitle={t(`settings.notifications.line.${category}`)}
      value={notifications[category]}
      onChange={choose.run}
    />
  );
}
