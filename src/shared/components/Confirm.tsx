import {
  createContext,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useProvided} from '../hooks/useProvided';
import {useLargeText} from '../theme';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Stack} from './Stack';
import {Text} from './Text';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

interface OpenQuestion extends Question {
  resolve: (confirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** Asks in a sheet, and resolves to whether the person agreed. */
export function useConfirm(): Confirm {
  return useProvided(ConfirmContext, 'ConfirmProvider');
}

export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const largeText = useLargeText();
  const [open, setOpen] = useState<OpenQuestion | null>(null);
  const confirm = useCallback<Confirm>(
    question => new Promise(resolve => setOpen({...question, resolve})),
    [],
  );
  const answer = (confirmed: boolean): void => {
    setOpen(null);
    open?.resolve(confirmed);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Sheet visible title={open.title} onClose={() => answer(false)}>
          <Text>{open.message}</Text>
          <Stack gap="sm" style={largeText && styles.cancelFirst}>
            <Button
              label={open.confirmLabel}
              tone={open.destructive ? 'danger' : 'accent'}
              onPress={() => answer(true)}
            />
            <Button
              label={open.cancelLabel ?? t('common.cancel')}
              variant="quiet"
              onPress={() => answer(false)}
            />
          </Stack>
        </Sheet>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  // Where only one button fits the screen, it should be the harmless one.
  cancelFirst: {flexDirection: 'column-reverse'},
});
