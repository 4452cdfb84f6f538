import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Subject} from '../../domain/types';
import {ActionButton} from '../components';
import {useServices} from '../hooks';
import {useRemoveEntries} from '../lists/useRemoveEntries';
import {useStanding} from './useStanding';

interface Props {
  subject: Subject;
  /** The subject sent a text whose worst part is something else. */
  isSender?: boolean;
}

export function BlockButton({subject, isSender = false}: Props): ReactElement {
  const {t} = useTranslation();
  const {lists} = useServices();
  const removeEntries = useRemoveEntries();
  const {blocks} = useStanding(subject);
  return blocks.length > 0 ? (
    <ActionButton
      icon="undo"
      label={t(isSender ? 'check.unblockSender' : 'check.unblock')}
      action={() => removeEntries(blocks)}
    />
  ) : (
    <ActionButton
      icon="block"
      label={t(isSender ? 'check.blockSender' : 'check.block')}
      action={() => lists.block(subject)}
    />
  );
}
