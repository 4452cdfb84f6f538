import {useTranslation} from 'react-i18next';
import {useConfirm, useToast} from '../components';
import {useAction, useServices, type Action} from '../hooks';

export function useStartAfresh(): Action<[]> {
  const {t} = useTranslation();
  const {keys} = useServices();
  const confirm = useConfirm();
  const toast = useToast();
  return useAction(async () => {
    const agreed = await confirm({
      title: t('linking.afresh.title'),
      message: t('linking.afresh.message'),
      confirmLabel: t('linking.afresh.action'),
      destructive: true,
    });
    if (agreed) {
      await keys.startAfresh();
      toast({message: t('linking.afresh.done')});
    }
  });
}
