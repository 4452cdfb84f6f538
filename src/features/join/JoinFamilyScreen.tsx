import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {findInviteCode, formatInviteCode} from '@kithbell/contract/invites';
import {useTranslation} from 'react-i18next';
import {useParams} from '../../navigation/routes';
import {
  Button,
  Card,
  ErrorState,
  IconButton,
  Point,
  Screen,
  Section,
  TextField,
} from '../../shared/components';
import {PersonFields, usePersonForm} from '../../shared/forms/PersonFields';
import {useField} from '../../shared/forms/useField';
import {useAction, useDiscardGuard, useServices} from '../../shared/hooks';
import {useUpgrade} from '../../shared/upgrade/UpgradeProvider';

export function JoinFamilyScreen(): ReactElement {
  const {t} = useTranslation();
  const {core, family} = useServices();
  const {unlock} = useUpgrade();
  const linkedCode = useParams<'JoinFamily'>()?.code;
  const codeField = useField('inviteCode');
  const personForm = usePersonForm();

  function takeCodeFrom(text: string): void {
    const code = findInviteCode(text);
    codeField.props.onChangeText(code ? formatInviteCode(code) : text);
  }
  const onInviteLink = useEffectEvent(takeCodeFrom);
  useEffect(() => {
    if (linkedCode) {
      onInviteLink(linkedCode);
    }
  }, [linkedCode]);

  const paste = useAction(async () =>
    takeCodeFrom((await core.ports.handoff.paste()) || codeField.props.value),
  );
  const join = useAction(
    async () => {
      const [code, person] = [codeField.read(), personForm.read()];
      if (code && person) {
        await unlock('moreDevices', () => family.join(code, person), code);
      }
    },
    {inline: true},
  );
  useDiscardGuard(codeField.props.value !== '' || personForm.started);

  return (
    <Screen title={t('onboarding.choose.JoinFamily.title')}>
      <Section title={t('linking.join.whoSees')}>
        <Card>
          <Point icon="family" color="accent" variant="caption">
            {t('linking.join.sees')}
          </Point>
          <Point icon="bell" color="accent" variant="caption">
            {t('linking.join.alerts')}
          </Point>
          <Point icon="lock" color="accent" variant="caption">
            {t('linking.join.never')}
          </Point>
          <Point icon="warning" color="warning" variant="caption">
            {t('linking.join.trust')}
          </Point>
        </Card>
      </Section>
      <TextField
        {...codeField.props}
        label={t('linking.join.code')}
        hint={t('linking.join.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        trailing={
          <IconButton
            icon="paste"
            label={t('check.paste')}
            onPress={paste.run}
          />
        }
      />
      <PersonFields form={personForm} />
      {join.error && <ErrorState message={join.error} />}
      <Button
        label={t('linking.join.submit')}
        busy={join.busy}
        onPress={join.run}
      />
    </Screen>
  );
}
