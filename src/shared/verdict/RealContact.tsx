import type {ReactElement} from 'react';
import type {Organisation} from '@kithbell/contract/community';
import {useTranslation} from 'react-i18next';
import {formatNumber} from '../../domain/numbers';
import {ActionButton, ActionRow, Notice} from '../components';
import {useRegion, useServices} from '../hooks';

/** The verified way to reach an organisation that the checked item names. */
export function RealContact({
  organisation,
}: {
  organisation: Organisation;
}): ReactElement {
  const {t} = useTranslation();
  const {handoff} = useServices().core.ports;
  const region = useRegion();
  const {
    name,
    phone,
    domains: [site],
  } = organisation;
  return (
    <Notice
      icon="bank"
      title={t('check.realContact.title', {name})}
      message={t('check.realContact.message')}>
      <ActionRow>
        {phone && (
          <ActionButton
            icon="phone"
            label={t('check.realContact.call', {
              number: formatNumber(phone, region),
            })}
            action={() => handoff.dial(phone)}
          />
        )}
        {site && (
          <ActionButton
            icon="globe"
            label={t('check.realContact.open', {site})}
            action={() => handoff.openSite(site)}
          />
        )}
      </ActionRow>
    </Notice>
  );
}
