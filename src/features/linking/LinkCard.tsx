import type {ReactElement} from 'react';
import type {Device} from '@kithbell/contract/family';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {
  ActionButton,
  Button,
  Card,
  ErrorState,
  Stack,
  Text,
} from '../../shared/components';
import {BigCode} from '../../shared/family/BigCode';
import {
  useAction,
  useAnnouncement,
  useHousehold,
  useServices,
} from '../../shared/hooks';
import {PhonePair} from './PhonePair';
import type {Linking} from './useLinking';

interface Props extends Linking {
  /** The phone being linked. */
  device: Device;
}

function useInstruction({id, memberId, model}: Device): string {
  const {t} = useTranslation();
  const {identity} = useServices().core;
  const {members, isAdmin, nameOf} = useHousehold();
  const adminId = members.find(({role}) => role === 'admin')?.id ?? null;
  const joiner = isAdmin ? 'admin' : 'joiner';
  const side = id === identity.deviceId() ? joiner : 'sponsor';
  return t(`linking.waiting.${side}`, {
    name: nameOf(memberId),
    admin: nameOf(adminId),
    model,
  });
}

export function LinkCard({
  device,
  step,
  digits,
  begin,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {keys} = useServices();
  const {devices, nameOf} = useHousehold();
  const {offerFreshStart} = useStore(keys.state);
  const confirm = useAction(() => keys.confirmLink(device.id));
  const instruction = useInstruction(device);
  const hasNoPartner =
    step === 'waiting' && devices.length === 1 && offerFreshStart;
  const title = t(`linking.${step}.title`);
  const comparing = step === 'compare' || step === 'confirmed';
  useAnnouncement(hasNoPartner ? null : title);
  if (hasNoPartner) {
    return null;
  }
  return (
    <Card testID="linking">
      {!comparing && <PhonePair step={step} />}
      <Stack gap="xs">
        <Text variant="figure" role="heading" aria-level={2} center>
          {title}
        </Text>
        <Text
          variant="tag"
          color="secondary"
          center>{`${nameOf(device.memberId)} · ${device.model}`}</Text>
      </Stack>
      {comparing && digits && <BigCode code={digits} testID="digits" />}
      <Text center>
        {step === 'waiting' ? instruction : t(`linking.${step}.message`)}
      </Text>
      {step === 'waiting' && (
        <Text variant="caption" center>
          {t('linking.why')}
        </Text>
      )}
      {comparing && (
        <>
          <Button
            icon="check"
            label={t('linking.compare.match')}
            busy={step === 'confirmed'}
            onPress={confirm.run}
          />
          <ActionButton
            tone="danger"
            label={t('linking.compare.differ')}
            action={() => keys.rejectLink(device.id)}
          />
          <Text variant="caption" center>
            {t('linking.compare.noDigits', {instruction})}
          </Text>
        </>
      )}
      {step === 'failed' && !begin.error && (
        <Button
          icon="refresh"
          label={t('common.retry')}
          busy={begin.busy}
          onPress={begin.run}
        />
      )}
      {(step === 'waiting' || step === 'failed') && begin.error && (
        <ErrorState message={begin.error} onRetry={begin.run} />
      )}
    </Card>
  );
}
