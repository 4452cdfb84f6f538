import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PermissionKind} from '../../ports/Permissions';
import {webFilterLock} from '../../services/coverage/channels';
import {
  ActionRow,
  Button,
  ErrorState,
  Point,
  Stack,
  Text,
} from '../../shared/components';
import {useAction, useHousehold, useServices} from '../../shared/hooks';

interface Props {
  kind: PermissionKind;
  onAnswered: () => void;
}

/** Says what a permission is for and where its data stays, before the system asks. */
export function Consent({kind, onAnswered}: Props): ReactElement {
  const {t} = useTranslation();
  const {coverage, core} = useServices();
  const {me, family} = useHousehold();
  const {platform} = core.ports.phone;
  const lock =
    kind === 'web' &&
    webFilterLock({platform, mode: me.mode, planId: family.planId});
  const answer = useAction(
    async (choice: 'request' | 'skip') => {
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
          {t(`coverage.step.${kind}.how.${platform}`)}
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
          label={t('coverage.turnOn')}
          busy={answer.busy}
          onPress={() => answer.run('request')}
        />
      </ActionRow>
    </Stack>
  );
}
