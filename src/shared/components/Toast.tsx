import {
  createContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useProvided} from '../hooks/useProvided';
import {
  makeStyles,
  MAX_CONTENT_WIDTH,
  radius,
  space,
  TOUCH_TARGET,
  useLargeText,
} from '../theme';
import {Appear} from './Appear';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ToastMessage {
  message: string;
  failed?: boolean;
  onUndo?: () => void;
}

type ShowToast = (toast: ToastMessage) => void;

const BRIEF_MS = 4000;
const LONG_MS = 10_000;
/** Keeps the toast above a tab bar or a screen's footer. */
const CLEARANCE = {usual: 88, largeText: 152};

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useProvided(ToastContext, 'ToastProvider');
}

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearance = CLEARANCE[useLargeText() ? 'largeText' : 'usual'];
  const [toast, setToast] = useState<ToastMessage | null>(null);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(
      () => setToast(null),
      toast.failed || toast.onUndo ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  const undo = (): void => {
    setToast(null);
    toast?.onUndo?.();
  };
  return (
    <ToastContext value={setToast}>
      {children}
      <View
        role="status"
        style={[styles.dock, {bottom: insets.bottom + clearance}]}>
        {toast && (
          <Appear key={toast.message} style={styles.slot}>
            <View style={[styles.toast, toast.failed && styles.failed]}>
              <View style={styles.message}>
                <Text color="page">{toast.message}</Text>
              </View>
              {toast.onUndo && (
                <Touchable onPress={undo} style={styles.undo}>
                  <Text variant="strong" color="page" style={styles.underlined}>
                    {t('common.undo')}
                  </Text>
                </Touchable>
              )}
            </View>
          </Appear>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = makeStyles(colors => ({
  dock: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  slot: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, pointerEvents: 'box-none'},
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.heading,
    pointerEvents: 'box-none',
  },
  failed: {backgroundColor: colors.danger},
  message: {
    flexGrow: 1,
    flexBasis: '60%',
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
  undo: {justifyContent: 'center'},
  underlined: {textDecorationLine: 'underline'},
}));
