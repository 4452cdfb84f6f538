import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {formatNumber, parseNumber} from '../../domain/numbers';
import {
  ActionButton,
  Stack,
  Text,
  useToast,
  type ButtonProps,
} from '../components';
import {useHousehold, useRegion, useServices} from '../hooks';
import {describeProblem} from '../i18n/describeVerdict';

interface Props extends Pick<ButtonProps, 'variant'> {
  memberId: string;
}

/** Dials the number that the member gave as their own, or else one picked from this phone's contacts. */
export function CallMember({memberId, variant}: Props): ReactElement {
  const {t} = useTranslation();
  const {core, lists} = useServices();
  const {handoff} = core.ports;
  const region = useRegion();
  const toast = useToast();
  const {members, nameOf} = useHousehold();
  const name = nameOf(memberId);
  const isKid = members.find(({id}) => id === memberId)?.mode === 'kid';
  const number = useStore(lists.state, () => lists.numberOf(memberId));

  async function dialContact(): Promise<void> {
    const contact = await handoff.pickContact();
    if (!contact) {
      return;
    }
    const parsed = parseNumber(contact.number, region);
    return 'value' in parsed
      ? handoff.dial(parsed.value)
      : toast({message: describeProblem(t, parsed.problem), failed: true});
  }

  return (
    <Stack gap="xs">
      <ActionButton
        variant={variant}
        icon="phone"
        label={t(number ? 'inbox.call' : 'inbox.callFromContacts')}
        action={number ? () => handoff.dial(number) : dialContact}
      />
      {number ? (
        <Stack row wrap center gap="xs">
          <Text variant="tag" center>
            {name}
          </Text>
          <Text variant="caption">{formatNumber(number, region)}</Text>
        </Stack>
      ) : (
        <Text variant="caption" center>
          {t(`inbox.noNumber.${isKid ? 'kid' : 'adult'}`, {name})}
        </Text>
      )}
    </Stack>
  );
}
