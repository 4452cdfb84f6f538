import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {findInviteCode, formatInviteCode} from '@kithbell/contract/invites';
import {useTranslation} from 'react-i18next';
import {useParams} from '../../navigation/routes';
import {
  Button,
  ErrorState,
  IconButton,
  Screen,
  TextField,
} from '../../shared/components';
import {PersonFields, usePersonFields} from '../../shared/forms/PersonFields';
import {useField} from '../../shared/forms/useField';
import {useForm} from '../../shared/forms/useForm';
import {useAction, useDiscardGuard, useServices} from '../../shared/hooks';
import {useUpgrade} from '../../shared/upgrade/UpgradeProvider';
import {WhoSeesWhat} from './WhoSeesWhat';

export function JoinFamilyScreen(): ReactElement {
  const {t} = useTranslation();
  const {core, family} = useServices();
  const {unlock} = useUpgrade();
  const linkedCode = useParams<'JoinFamily'>()?.code;
  const codeField = useField('inviteCode');
  const form = useForm(
    {code: codeField, ...usePersonFields()},
    ({code, ...person}) =>
      unlock('moreDevices', () => family.join(code, person), code),
  );
  useDiscardGuard(form.started);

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

  return (
    <Screen title={t('onboarding.choose.JoinFamily.title')}>
      <WhoSeesWhat />
      <TextField
        {...form.input('code')}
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
      <PersonFields form={form} />
      {form.error && <ErrorState message={form.error} />}
      <Button
        label={t('linking.join.submit')}
        busy={form.busy}
        onPress={form.submit}
      />
    </Screen>
  );
}
