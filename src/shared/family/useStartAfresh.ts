import {useTranslation} from 'react-i18next';
import {useToast} from '../components';
import {useConfirmedAction, useServices, type Action} from '../hooks';

export function useStartAfresh(): Action<[]> {
  const {t} = useTranslation();
  const {keys} = useServices();
  const toast = useToast();
  return useConfirmedAction(
    {
      title: t('linking.afresh.title'),
      message: t('linking.afresh.message'),
      confirmLabel: t('linking.afresh.action'),
      destructive: true,
    },
    async () => {
      await keys.startAfresh();
      toast({message: t('linking.afresh.done')});
    },
  );
}
