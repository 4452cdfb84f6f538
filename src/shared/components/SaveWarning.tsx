import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../hooks/useServices';
import {makeStyles, space} from '../theme';
import {Text} from './Text';

/** Stays on every screen for as long as the phone's storage refuses a save. */
export function SaveWarning(): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const failing = useStore(
    useServices().core.data.state,
    state => state.saveFailing,
  );
  return failing ? (
    <View role="alert" aria-live="polite" style={styles.strip}>
      <Text variant="tag" color="danger">
        {t('common.saveFailing')}
      </Text>
    </View>
  ) : null;
}

const useStyles = makeStyles(colors => ({
  strip: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.dangerTint,
  },
}));
