import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton, Notice, Screen} from '../../shared/components';
import {useHousehold, useServices} from '../../shared/hooks';
import {PhoneChoices} from './PhoneChoices';

/** A member has signed in on a phone that is not yet one of theirs. */
export function ThisPhoneScreen(): ReactElement {
  const {t} = useTranslation();
  const {session} = useServices();
  const {isKid} = useHousehold();
  return (
    <Screen title={t('linking.thisPhone.title')}>
      {isKid ? (
        <Notice icon="child" message={t('linking.thisPhone.kid')} />
      ) : (
        <PhoneChoices />
      )}
      <ActionButton
        variant="quiet"
        label={t('onboarding.choose.otherAccount')}
        action={session.signOut}
      />
    </Screen>
  );
}
