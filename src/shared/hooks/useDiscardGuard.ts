import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/Confirm';

/** Asks before going back from a screen that holds unsaved typing. */
export function useDiscardGuard(unsaved: boolean): void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(unsaved, async ({data}) => {
    const discard = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      destructive: true,
    });
    if (discard) {
      navigation.dispatch(data.action);
    }
  });
}
