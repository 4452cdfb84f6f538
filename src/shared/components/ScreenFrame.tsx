import {useContext, useState, type ReactElement, type ReactNode} from 'react';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, View, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  makeStyles,
  MAX_CONTENT_WIDTH,
  space,
  TOUCH_TARGET,
  useLargeText,
} from '../theme';
import {IconButton} from './IconButton';
import {SaveWarning} from './SaveWarning';
import {Stack} from './Stack';
import {Text} from './Text';

export interface ScreenFrameProps {
  title: string;
  /** A picture before the title, left out when large text needs the width. */
  leading?: ReactNode;
  /** Stays under the content and above the keyboard. Keep it to one button. */
  footer?: ReactNode;
}

interface Props extends ScreenFrameProps {
  /** Draws the part that scrolls, starting with `heading`. */
  children: (scrolling: {
    /** The title, when large text makes it too tall to stay in the header. */
    heading: ReactElement | null;
    onScroll: ScrollViewProps['onScroll'];
  }) => ReactElement;
}

/** Safe areas, the keyboard, the header and the footer of every screen. */
export function ScreenFrame({
  title,
  leading,
  footer,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const {key} = useRoute();
  const isFirst = useNavigationState(state => state.routes[0]?.key === key);
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const canGoBack = !inTabs && !isFirst;
  const largeText = useLargeText();
  const [scrolled, setScrolled] = useState(false);
  const heading = (
    <Text variant="title" role="heading">
      {title}
    </Text>
  );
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
          {canGoBack && (
            <View style={styles.back}>
              <IconButton
                icon="back"
                label={t('common.back')}
                onPress={navigation.goBack}
              />
            </View>
          )}
          {!largeText && (
            <Stack row grow style={styles.title}>
              {leading}
              {heading}
            </Stack>
          )}
        </View>
        {children({
          heading: largeText ? heading : null,
          onScroll: ({nativeEvent}) =>
            setScrolled(nativeEvent.contentOffset.y > 0),
        })}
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
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.page,
  },
  edged: {borderBottomColor: colors.border},
  back: {marginHorizontal: -space.md},
  title: {minHeight: TOUCH_TARGET + space.sm},
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
