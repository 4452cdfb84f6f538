import type {ReactElement} from 'react';
import {
  formatInviteCode,
  inviteLink,
  type OpenInvite,
} from '@kithbell/contract/invites';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  ActionRow,
  Button,
  Card,
  Text,
  useToast,
  type ButtonProps,
} from '../../shared/components';
import {BigCode} from '../../shared/family/BigCode';
import {useDates, useHousehold, useServices} from '../../shared/hooks';

interface Props {
  invite: OpenInvite;
  newCode: ButtonProps;
}

export function InviteCard({
  invite: {code, expiresAt},
  newCode,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {handoff} = useServices().core.ports;
  const {family} = useHousehold();
  const dates = useDates();
  const toast = useToast();

  const share = (): Promise<void> =>
    handoff.share(
      t('family.invite.message', {
        family: family.name,
        code: formatInviteCode(code),
        link: inviteLink(code),
      }),
    );
  async function copy(): Promise<void> {
    await handoff.copy(formatInviteCode(code));
    toast({message: t('family.invite.copied')});
  }

  return (
    <Card>
      <Text variant="label" center>
        {t('family.invite.code')}
      </Text>
      <BigCode code={code} testID="invite-code" />
      <Text variant="caption" center>
        {t('family.invite.rule')}
        {'\n'}
        {t('family.invite.expires', {when: dates.dateTime(expiresAt)})}
      </Text>
      <ActionButton
        variant="filled"
        icon="share"
        label={t('family.invite.share')}
        action={share}
      />
      <ActionRow>
        <ActionButton
          icon="copy"
          label={t('family.invite.copy')}
          action={copy}
        />
        <Button variant="outlined" {...newCode} />
      </ActionRow>
    </Card>
  );
}
