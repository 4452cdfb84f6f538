import {useTranslation} from 'react-i18next';
import {formatSubject} from '../../domain/subjects';
import type {Subject} from '../../domain/types';
import {useConfirm} from '../components';
import {useRegion} from '../hooks';

/** Asked before a warning is switched off, since a scammer may be talking someone through it. */
export function useConfirmTrust(): (subject: Subject) => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const region = useRegion();
  return subject =>
    confirm({
      title: t('check.sure.title'),
      message: t('check.sure.message', {
        subject: formatSubject(subject, region),
      }),
      confirmLabel: t('check.sure.confirm'),
      destructive: true,
    });
}
