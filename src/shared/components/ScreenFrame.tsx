import {useContext, type ReactElement, type ReactNode} from 'react';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, MAX_CONTENT_WIDTH, space, TOUCH_TARGET} from '../theme';
import {IconButton} from './IconButton';
import {SaveWarning} from './SaveWarning';
import {Text} from './Text';

export interface ScreenFrameProps {
  title: string;
  /** Before the title, on a screen with nothing to go back to. */
  leading?: ReactNode;
  /** After the title, usually an IconButton. */
  action?: ReactNode;
  /** Stays under the content and above the keyboard. Keep it to one button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Safe areas, the keyboard, the header and the footer of every screen. */
export function ScreenFrame({
  title,
  leading,
  action,
  footer,
  children,
  scrolled,
}: ScreenFrameProps & {scrolled: boolean}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const {key} = useRoute();
  const isFirst = useNavigationState(state => state.routes[0]?.key === key);
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: inTabs ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View role="main" style={[styles.column, safeArea]}>
        <SaveWarning />
        <View style={[styles.header, scrolled && styles.edged]}>
          {inTabs || isFirst ? (
            leading
          ) : (
            <View style={styles.back}>
              <IconButton
                icon="back"
                label={t('common.back')}
                onPress={navigation.goBack}
              />
            </View>
          )}
          <Text variant="title" role="heading" style={styles.title}>
            {title}
          </Text>
          {action}
        </View>
        {children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET + space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.page,
  },
  edged: {borderBottomColor: colors.border},
  back: {marginHorizontal: -space.md},
  title: {flex: 1},
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
