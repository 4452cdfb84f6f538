import type {ReactElement} from 'react';
import {formatInviteCode, type OpenInvite} from '@kithbell/contract/invites';
import {useTranslation} from 'react-i18next';
import {
  IconButton,
  Row,
  RowGroup,
  Section,
  Text,
  useConfirm,
} from '../../shared/components';
import {useDates, useHousehold} from '../../shared/hooks';
import type {Invites} from './useInvites';

interface Props extends Pick<Invites, 'revoke'> {
  invites: OpenInvite[];
}

export function OpenInvites({invites, revoke}: Props): ReactElement {
  const {t} = useTranslation();
  const {nameOf} = useHousehold();
  const dates = useDates();
  const confirm = useConfirm();

  async function askToRevoke(code: string): Promise<void> {
    const agreed = await confirm({
      title: t('family.invite.revokeTitle', {code: formatInviteCode(code)}),
      message: t('family.invite.revokeMessage'),
      confirmLabel: t('family.invite.revokeYes'),
      destructive: true,
    });
    if (agreed) {
      revoke.run(code);
    }
  }

  return (
    <Section title={t('family.invite.open')}>
      <RowGroup>
        {invites.map(({code, expiresAt, replaceMemberId}) => (
          <Row
            key={code}
            title={formatInviteCode(code)}
            subtitle={t('family.invite.expires', {
              when: dates.dateTime(expiresAt),
            })}
            trailing={
              <IconButton
                icon="trash"
                label={t('family.invite.revoke', {
                  code: formatInviteCode(code),
                })}
                disabled={revoke.busy}
                onPress={() => askToRevoke(code)}
              />
            }>
            {replaceMemberId && (
              <Text variant="caption">
                {t('family.invite.codeFor', {name: nameOf(replaceMemberId)})}
              </Text>
            )}
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}
