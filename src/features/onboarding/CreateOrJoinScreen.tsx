import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../navigation/routes';
import {
  ActionButton,
  Appear,
  Card,
  Icon,
  IconTile,
  Screen,
  Stack,
  Text,
} from '../../shared/components';
import {useServices} from '../../shared/hooks';

const PATHS = [
  {screen: 'CreateFamily', icon: 'home'},
  {screen: 'JoinFamily', icon: 'key'},
] as const;

export function CreateOrJoinScreen(): ReactElement {
  const {t} = useTranslation();
  const {session} = useServices();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('onboarding.choose.title')}>
      <Text>{t('onboarding.choose.intro')}</Text>
      {PATHS.map(({screen, icon}, order) => (
        <Appear key={screen} order={order}>
          <Card onPress={() => navigation.navigate(screen)}>
            <IconTile name={icon} size={56} />
            <Stack row>
              <Stack grow gap="xs">
                <Text variant="figure">
                  {t(`onboarding.choose.${screen}.title`)}
                </Text>
                <Text color="secondary">
                  {t(`onboarding.choose.${screen}.line`)}
                </Text>
              </Stack>
              <Icon name="chevron" color="accent" />
            </Stack>
          </Card>
        </Appear>
      ))}
      <ActionButton
        variant="quiet"
        label={t('onboarding.choose.otherAccount')}
        action={session.signOut}
      />
    </Screen>
  );
}
