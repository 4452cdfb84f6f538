import {useState, type ReactElement} from 'react';
import {WHOLE_FAMILY} from '@kithbell/contract/lists';
import {useTranslation} from 'react-i18next';
import type {Subject} from '../../domain/types';
import {warns} from '../../domain/verdicts';
import type {InboxAlert} from '../../services/alerts/types';
import {Button} from '../../shared/components';
import {TrustSheet} from '../../shared/family/TrustSheet';
import {useHousehold} from '../../shared/hooks';
import {SentEntryRow} from '../../shared/lists/SentEntryRow';
import {useEntryFor} from './useEntryFor';

interface Props {
  alert: InboxAlert;
  sender: Subject;
}

/** Lets the admin trust the number behind a child's alert. */
export function TrustSender({alert, sender}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {members, isAdmin} = useHousehold();
  const [naming, setNaming] = useState(false);
  const {memberId} = alert;
  const child = members.find(({id, mode}) => id === memberId && mode === 'kid');
  const entry = useEntryFor(sender, 'trusted', memberId);
  // A block wins, so trusting a blocked number would promise calls that never ring.
  const blocks = [
    useEntryFor(sender, 'blocked', WHOLE_FAMILY),
    useEntryFor(sender, 'blocked', memberId),
  ];
  if (!child || sender.kind !== 'number' || blocks.some(Boolean)) {
    return null;
  }
  const name = child.displayName;
  return (
    <>
      {entry && (
        <SentEntryRow entry={entry} subtitle={t('inbox.trust.done', {name})} />
      )}
      {!entry && isAdmin && (
        <Button
          variant="outlined"
          icon="shieldCheck"
          label={t('family.trusted.submit')}
          onPress={() => setNaming(true)}
        />
      )}
      <TrustSheet
        visible={naming}
        memberId={memberId}
        e164={sender.value}
        intro={t(warns(alert) ? 'inbox.trust.warning' : 'inbox.trust.note', {
          name,
        })}
        onClose={() => setNaming(false)}
      />
    </>
  );
}
