import {useEffect, useState} from 'react';
import {findInviteCode} from '@kithbell/contract/invites';
import type {NavigationContainerRef} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {NoticeTarget} from '../ports/Notifier';
import {useToast} from '../shared/components';
import {useServices} from '../shared/hooks';
import type {StackParams} from './routes';

/**
 * Takes a pressed notification, shared text or an invite link to its screen.
 * Each waits until the stage that has that screen has opened.
 */
export function useArrivals(
  navigation: NavigationContainerRef<StackParams>,
  openingScreen: string | undefined,
): void {
  const {t} = useTranslation();
  const toast = useToast();
  const {handoff, notifier} = useServices().core.ports;
  const [notice, setNotice] = useState<NoticeTarget | null>(null);
  const [text, setText] = useState<string | null>(null);
  const [code, setCode] = useState<string | null>(null);
  const inFamily = openingScreen === 'Tabs';

  useEffect(() => notifier.onPress(setNotice), [notifier]);
  useEffect(() => handoff.onSharedText(setText), [handoff]);
  useEffect(
    () => handoff.onAppLink(link => setCode(findInviteCode(link))),
    [handoff],
  );

  useEffect(() => {
    if (!notice || !inFamily) {
      return;
    }
    setNotice(null);
    if (notice.screen === 'event') {
      navigation.navigate('EventDetail', {eventId: notice.id});
    } else if (notice.screen === 'alert') {
      navigation.navigate('AlertDetail', {alertId: notice.id});
    } else {
      navigation.navigate('Plan');
    }
  }, [notice, inFamily, navigation]);

  useEffect(() => {
    if (text && inFamily) {
      setText(null);
      navigation.navigate(
        'Tabs',
        {screen: 'Check', params: {text}},
        {pop: true},
      );
    }
  }, [text, inFamily, navigation]);

  useEffect(() => {
    if (code && openingScreen === 'CreateOrJoin') {
      setCode(null);
      navigation.navigate('JoinFamily', {code});
    } else if (code && inFamily) {
      setCode(null);
      toast({message: t('errors.alreadyInFamily'), failed: true});
    }
  }, [code, openingScreen, inFamily, navigation, toast, t]);
}
