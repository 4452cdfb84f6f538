import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {webFilterLock} from '../../services/coverage/channels';
import type {PermissionStep} from '../../services/coverage/types';
import {
  ActionRow,
  Button,
  ErrorState,
  Point,
  Stack,
  Text,
} from '../../shared/components';
import {useAction, useServices} from '../../shared/hooks';
import {useDuty} from './useDuty';

interface Props {
  step: PermissionStep;
  onAnswered: () => void;
}

/** Says what a permission is for and where its data stays, before the system asks. */
export function Consent({
  step: {kind, status},
  onAnswered,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {coverage} = useServices();
  const duty = useDuty();
  const lock = kind === 'web' && webFilterLock(duty);
  // After a refusal, the system may not ask again.
  const denied = status === 'denied';
  // An iPhone's other steps are switches in Settings, so their directions still hold.
  const wasPrompt = duty.platform === 'android' || kind === 'notify';
  const answer = useAction(
    async (choice: 'request' | 'openSettings' | 'skip') => {
      await coverage[choice](kind);
      onAnswered();
    },
    {inline: true},
  );
  return (
    <Stack>
      <Text>{t(`coverage.step.${kind}.purpose`)}</Text>
      <Stack gap="sm">
        <Point icon="lock" variant="caption">
          {t(`coverage.step.${kind}.privacy`)}
        </Point>
        <Point icon="device" variant="caption">
          {t(
            denied && wasPrompt
              ? 'coverage.deniedBefore'
              : `coverage.step.${kind}.how.${duty.platform}`,
          )}
        </Point>
        {lock && (
          <Point icon="info" variant="caption">
            {t(`coverage.lock.${lock}`)}
          </Point>
        )}
      </Stack>
      {answer.error && <ErrorState message={answer.error} />}
      <ActionRow>
        <Button
          variant="outlined"
          label={t('coverage.skip')}
          disabled={answer.busy}
          onPress={() => answer.run('skip')}
        />
        <Button
          label={t(denied ? 'coverage.openSettings' : 'coverage.turnOn')}
          busy={answer.busy}
          onPress={() => answer.run(denied ? 'openSettings' : 'request')}
        />
      </ActionRow>
    </Stack>
  );
}
