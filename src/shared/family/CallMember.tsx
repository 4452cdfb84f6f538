import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {formatNumber} from '../../domain/numbers';
import {
  ActionButton,
  Point,
  Stack,
  Text,
  type ButtonProps,
} from '../components';
import {useHousehold, useRegion, useServices} from '../hooks';

interface Props extends Pick<ButtonProps, 'variant'> {
  memberId: string;
}

/** Dials the number that the member gave as their own. */
export function CallMember({memberId, variant}: Props): ReactElement {
  const {t} = useTranslation();
  const {core, lists} = useServices();
  const region = useRegion();
  const {members, nameOf} = useHousehold();
  const name = nameOf(memberId);
  const number = useStore(lists.state, () => lists.numberOf(memberId));
  if (!number) {
    const isKid = members.find(({id}) => id === memberId)?.mode === 'kid';
    return (
      <Point icon="phone" variant="caption">
        {`${t('inbox.noNumber', {name})} ${t(isKid ? 'inbox.addNumber.kid' : 'inbox.addNumber.adult')}`}
      </Point>
    );
  }
  return (
    <Stack gap="xs">
      <ActionButton
        variant={variant}
        icon="phone"
        label={t('inbox.call')}
        action={() => core.ports.handoff.dial(number)}
      />
      <Stack row wrap center gap="xs">
        <Text variant="tag" center>
          {name}
        </Text>
        <Text variant="caption">{formatNumber(number, region)}</Text>
      </Stack>
    </Stack>
  );
}
