import type {ReactElement} from 'react';
import type {Member} from '@kithbell/contract/family';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import {Row, RowGroup, Section, useToast} from '../../shared/components';
import {LeaveFamilyRow} from '../../shared/family/LeaveFamilyRow';
import {useStartAfresh} from '../../shared/family/useStartAfresh';
import {
  useConfirmedAction,
  useHousehold,
  useServices,
} from '../../shared/hooks';
import type {PhoneHealth} from './memberHealth';

interface Props {
  member: Member;
  phones: PhoneHealth[];
}

/** For the member themself, or the admin. */
export function Membership({member, phones}: Props): ReactElement {
  const {t} = useTranslation();
  const {me, isAdmin} = useHousehold();
  const startAfresh = useStartAfresh();
  return (
    <Section title={t('family.member.section')}>
      {member.id === me.id ? (
        <RowGroup>
          {isAdmin && (
            <Row
              icon="key"
              title={t('linking.afresh.action')}
              subtitle={t('linking.afresh.line')}
              disabled={startAfresh.busy}
              onPress={startAfresh.run}
            />
          )}
          <LeaveFamilyRow />
        </RowGroup>
      ) : (
        <RowGroup>
          {member.mode !== 'kid' && (
            <TransferRow member={member} phones={phones} />
          )}
          <RemoveRow member={member} />
        </RowGroup>
      )}
    </Section>
  );
}

function TransferRow({
  member: {id, displayName: name},
  phones,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {keys} = useServices();
  const {linked} = useStore(keys.state);
  const toast = useToast();
  const bothLinked =
    linked && phones.some(({concerns}) => !concerns.includes('unlinked'));
  const transfer = useConfirmedAction(
    {
      title: t('family.transfer.title', {name}),
      message: t('family.transfer.message', {name}),
      confirmLabel: t('family.transfer.yes'),
      destructive: true,
    },
    async () => {
      await keys.transferAdmin(id);
      toast({message: t('family.transfer.done', {name})});
    },
  );
  return (
    <Row
      icon="star"
      tone={bothLinked ? 'accent' : 'neutral'}
      title={t('family.transfer.action', {name})}
      subtitle={bothLinked ? undefined : t('family.transfer.needsLink')}
      disabled={transfer.busy}
      onPress={bothLinked ? transfer.run : undefined}
    />
  );
}

function RemoveRow({
  member: {id, displayName: name},
}: Pick<Props, 'member'>): ReactElement {
  const {t} = useTranslation();
  const {family} = useServices();
  const navigation = useAppNavigation();
  const toast = useToast();
  const remove = useConfirmedAction(
    {
      title: t('family.remove.title', {name}),
      message: t('family.remove.message', {name}),
      confirmLabel: t('common.remove'),
      destructive: true,
    },
    async () => {
      await family.removeMember(id);
      toast({message: t('family.remove.done', {name})});
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  );
  return (
    <Row
      icon="trash"
      tone="danger"
      title={t('family.remove.action')}
      disabled={remove.busy}
      onPress={remove.run}
    />
  );
}
