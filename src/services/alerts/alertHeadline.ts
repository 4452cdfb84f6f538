import type {TFunction} from 'i18next';
import type {en} from '../../shared/i18n/en';
import type {Household} from '../family/types';
import type {InboxAlert} from './types';

type Happening = keyof (typeof en)['alertNotices']['other'];
type Told = Pick<InboxAlert, 'memberId' | 'kind' | 'channel' | 'details'>;
type People = Pick<Household, 'members' | 'me'>;

export function nameOf(
  t: TFunction,
  memberId: string | null,
  {members}: People,
): string {
  return (
    members.find(({id}) => id === memberId)?.displayName ??
    t('alertNotices.someone')
  );
}

/** Says blocked only when the details do: where a platform can only warn, the item got through. */
function happeningOf({kind, channel, details}: Told): Happening {
  const outcomes = {
    blocked: 'Blocked',
    warned: 'Flagged',
    allowed: '',
  } as const;
  const outcome = outcomes[details?.action ?? 'allowed'];
  const items = {call: 'Call', sms: 'Text', web: 'Page', manual: ''} as const;
  const item = items[channel];
  switch (kind) {
    case 'scam':
      return item ? `scam${item}${outcome}` : 'scam';
    case 'kidBlock':
      return item === 'Call' || item === 'Text'
        ? `kid${item}${outcome}`
        : `scamPage${outcome}`;
    case 'followUp':
    case 'question':
    case 'flagged':
    case 'channelOff':
      return `${kind}${item}`;
    default:
      return kind;
  }
}

/** One sentence on what happened, and to whom. */
export function alertHeadline(
  t: TFunction,
  alert: Told,
  people: People,
): string {
  const whose = alert.memberId === people.me.id ? 'own' : 'other';
  return t(`alertNotices.${whose}.${happeningOf(alert)}`, {
    name: nameOf(t, alert.memberId, people),
  });
}
