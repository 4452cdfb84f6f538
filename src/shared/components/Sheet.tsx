import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  makeStyles,
  MAX_CONTENT_WIDTH,
  radius,
  space,
  useLargeText,
} from '../theme';
import {Appear} from './Appear';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const DOUBLE_TAP_MS = 400;

/** Takes the second tap of a double tap, which would answer or close the sheet unread. */
function DoubleTapShield(): ReactElement | null {
  const styles = useStyles();
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return raised ? (
    <View
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.shield]}
    />
  ) : null;
}

/** Rises from the bottom. iOS shows one at a time, so close one before opening the next. */
export function Sheet({
  visible,
  title,
  onClose,
  children,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const largeText = useLargeText();
  if (!visible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, {paddingTop: insets.top + space.xxl}]}>
        <Appear style={styles.sheet}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              {paddingBottom: insets.bottom + space.xl},
            ]}>
            <View style={styles.header}>
              <Text
                variant={largeText ? 'heading' : 'figure'}
                role="heading"
                aria-level={2}
                style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            {children}
          </ScrollView>
        </Appear>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <DoubleTapShield />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(colors => ({
  scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim},
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.page,
  },
  shield: {zIndex: 2},
  content: {gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.md},
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginEnd: -space.sm,
    marginBottom: -space.sm,
  },
  title: {flex: 1, paddingVertical: 10},
}));
