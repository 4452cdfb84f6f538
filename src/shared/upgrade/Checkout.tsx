import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ErrorState, Notice, Stack, Text, useToast} from '../components';
import {useAction, useServices} from '../hooks';

interface Props {
  /** A refused joiner's code, which names the family to upgrade. */
  inviteCode?: string;
  onFinished?: (upgraded: boolean) => void;
}

export function Checkout({inviteCode, onFinished}: Props): ReactElement {
  const {t} = useTranslation();
  const {plan} = useServices();
  const toast = useToast();

  async function checkOut(how: 'upgrade' | 'restore'): Promise<void> {
    const outcome = await plan[how](inviteCode);
    toast({
      message: t(`plan.outcome.${outcome}`),
      failed: outcome === 'failed',
    });
    onFinished?.(outcome === 'upgraded');
  }
  const upgrade = useAction(() => checkOut('upgrade'), {inline: true});
  const restore = useAction(() => checkOut('restore'), {inline: true});
  const error = upgrade.error ?? restore.error;

  if (!plan.onSale) {
    return <Notice tone="neutral" message={t('errors.notOnSale')} />;
  }
  return (
    <Stack gap="sm">
      {error && <ErrorState message={error} />}
      <Button
        label={t('plan.upgrade')}
        icon="sparkle"
        busy={upgrade.busy}
        disabled={restore.busy}
        onPress={upgrade.run}
      />
      <Text variant="caption" center>
        {t('plan.priceNote')}
      </Text>
      <Button
        label={t('plan.restore')}
        variant="quiet"
        busy={restore.busy}
        disabled={upgrade.busy}
        onPress={restore.run}
      />
    </Stack>
  );
}
