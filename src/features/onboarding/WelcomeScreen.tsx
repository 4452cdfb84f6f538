import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useAppNavigation} from '../../navigation/routes';
import {
  Appear,
  Button,
  ErrorState,
  Logo,
  Notice,
  Point,
  Stack,
  Text,
} from '../../shared/components';
import {useAction, useServices} from '../../shared/hooks';
import {useWipeReason} from '../../shared/hooks/useWipeReason';
import {MAX_CONTENT_WIDTH, space} from '../../shared/theme';
import {Hills} from './Hills';

/** On a shorter display the picture would push the button out of sight. */
const PICTURE_FROM_HEIGHT = 700;

export function WelcomeScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {height} = useWindowDimensions();
  const wipedBecause = useWipeReason();
  const signIn = useAction(useServices().session.signIn, {inline: true});
  return (
    <SafeAreaView role="main" style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <Stack row center>
          <Logo size={44} />
          <Text variant="title">{t('common.appName')}</Text>
        </Stack>
        <View>
          {height >= PICTURE_FROM_HEIGHT && (
            <Appear>
              <Hills />
            </Appear>
          )}
          <Appear order={1} style={styles.words}>
            <Text variant="display" role="heading" center>
              {t('onboarding.welcome.title')}
            </Text>
            <Stack>
              <Point icon="shieldCheck" color="accent">
                {t('onboarding.welcome.checks')}
              </Point>
              <Point icon="bell" color="accent">
                {t('onboarding.welcome.tells')}
              </Point>
              <Point icon="lock" color="accent">
                {t('onboarding.welcome.private')}
              </Point>
            </Stack>
          </Appear>
        </View>
        <Stack gap="sm" style={styles.actions}>
          {wipedBecause && !signIn.error && (
            <Notice message={t(`onboarding.wiped.${wipedBecause}`)} />
          )}
          {signIn.error && <ErrorState message={signIn.error} />}
          <Button
            label={t(
              signIn.error ? 'common.retry' : 'onboarding.welcome.signIn',
            )}
            busy={signIn.busy}
            onPress={signIn.run}
          />
          <Text variant="caption" center>
            {t('onboarding.welcome.oneTap')}
          </Text>
          <Button
            variant="quiet"
            label={t('onboarding.welcome.haveAccount')}
            disabled={signIn.busy}
            onPress={() => navigation.navigate('SignIn')}
          />
        </Stack>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'space-between',
    gap: space.xl,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingTop: space.xxl,
    paddingBottom: space.sm,
  },
  words: {gap: space.xl, paddingHorizontal: space.xxl},
  actions: {paddingHorizontal: space.lg},
});
