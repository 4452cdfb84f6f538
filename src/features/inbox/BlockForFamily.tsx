import type {ReactElement} from 'react';
import {WHOLE_FAMILY} from '@kithbell/contract/lists';
import {useTranslation} from 'react-i18next';
import {formatSubject} from '../../domain/subjects';
import type {Subject} from '../../domain/types';
import {Button} from '../../shared/components';
import {
  useConfirmedAction,
  useHousehold,
  useRegion,
  useServices,
} from '../../shared/hooks';
import {SentEntryRow} from '../../shared/lists/SentEntryRow';
import {useEntryFor} from './useEntryFor';

export function BlockForFamily({target}: {target: Subject}): ReactElement {
  const {t} = useTranslation();
  const {lists} = useServices();
  const {nameOf} = useHousehold();
  const subject = formatSubject(target, useRegion());
  const entry = useEntryFor(target, 'blocked', WHOLE_FAMILY);
  const block = useConfirmedAction(
    {
      title: t('inbox.block.title', {subject}),
      message: t('inbox.block.message'),
      confirmLabel: t('check.block'),
      destructive: true,
    },
    () => lists.block(target, WHOLE_FAMILY),
  );

  return entry ? (
    <SentEntryRow
      entry={entry}
      subtitle={t('inbox.block.done', {name: nameOf(entry.addedBy)})}
    />
  ) : (
    <Button
      variant="outlined"
      tone="danger"
      icon="block"
      label={t('inbox.block.action')}
      busy={block.busy}
      onPress={block.run}
    />
  );
}
