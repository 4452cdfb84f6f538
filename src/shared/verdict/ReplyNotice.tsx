import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Notice} from '../components';
import {useAnnouncement, useHousehold, useServices} from '../hooks';
import {useOnline} from '../hooks/useOnline';
import {VERDICT_LOOK, type Look} from './looks';

const WAITING: Record<'sending' | 'offline' | 'new' | 'seen', Look> = {
  sending: {icon: 'clock', tone: 'neutral'},
  offline: {icon: 'offline', tone: 'warning'},
  new: {icon: 'send', tone: 'accent'},
  seen: {icon: 'eye', tone: 'accent'},
};
const ANSWERED: Look = {icon: 'message', tone: 'accent'};

interface Props {
  alertId: string;
  children?: ReactNode;
}

/** Follows an alert that this member sent, from the outbox to the family's answer. */
export function ReplyNotice({alertId, children}: Props): ReactElement {
  const {t} = useTranslation();
  const {nameOf} = useHousehold();
  const alert = useStore(useServices().alerts.state, inbox =>
    inbox.alerts.find(({id}) => id === alertId),
  );
  const unsent = useOnline() ? 'sending' : 'offline';
  const progress = !alert || alert.unsent ? unsent : alert.state;
  const answer = alert?.answer;
  const reply =
    progress === 'resolved'
      ? {
          ...(answer ? VERDICT_LOOK[answer] : ANSWERED),
          title: t(`alertNotices.answer.${answer ?? 'none'}`, {
            name: nameOf(alert?.resolvedBy ?? null),
          }),
          message: alert?.note || t('check.reply.noNote'),
        }
      : {
          ...WAITING[progress],
          title: t(`check.reply.${progress}.title`),
          message: t(`check.reply.${progress}.message`),
        };
  useAnnouncement(reply.title);
  return (
    <Notice testID="reply" {...reply}>
      {children}
    </Notice>
  );
}
