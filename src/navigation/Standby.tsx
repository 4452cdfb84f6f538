import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Button, LoadingState, Logo, Stack, Text} from '../shared/components';
import {makeStyles, space} from '../shared/theme';

interface Props {
  /** Without it, the app is still opening. */
  trouble?: 'crash' | 'startFailed' | 'unreachable';
  onRetry: () => void;
}

/** Fills the display while there is no screen to show. */
export function Standby({trouble, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <Logo size={88} />
      {trouble ? (
        <Stack gap="lg" role="alert" style={styles.trouble}>
          <Text variant="title" role="heading" center>
            {t(`common.${trouble}.title`)}
          </Text>
          <Text center>{t(`common.${trouble}.message`)}</Text>
          <Button label={t('common.retry')} onPress={onRetry} />
        </Stack>
      ) : (
        <LoadingState />
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xxl,
    paddingVertical: 64,
  },
  trouble: {maxWidth: '100%', marginTop: space.xxl},
}));
