import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {Notice, NoticeTarget, Notifier} from '../ports/Notifier';
import {light} from '../shared/theme/palettes';
import {asHtml} from './asHtml';

async function show(notice: Notice, categoryName: string): Promise<void> {
  const {id, category, target: data} = notice;
  // A call is blocked so that it disturbs nobody.
  const quiet = category === 'blockedCalls';
  const sound = quiet ? {} : {sound: 'default'};

  if (Platform.OS === 'ios') {
    const {title, body} = notice;
    await notifee.displayNotification({
      id,
      title,
      body,
      data,
      ios: {threadId: category, ...sound},
    });
    return;
  }

  const channelId = await notifee.createChannel({
    id: category,
    name: categoryName,
    importance: quiet ? AndroidImportance.LOW : AndroidImportance.HIGH,
    ...sound,
  });
  // On Android notifee reads these as HTML, and a sender chooses their own name.
  const body = asHtml(notice.body);
  await notifee.displayNotification({
    id,
    title: asHtml(notice.title),
    body,
    data,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: light.accent,
      showTimestamp: true,
      pressAction: {id: 'default'},
      ...(body ? {style: {type: AndroidStyle.BIGTEXT, text: body}} : {}),
    },
  });
}

function targetOf(notification: Notification | undefined): NoticeTarget | null {
  const {screen, id} = notification?.data ?? {};
  return (screen === 'event' || screen === 'alert' || screen === 'plan') &&
    typeof id === 'string'
    ? {screen, id}
    : null;
}

export function createNotifier(): Notifier {
  const listeners = new Set<(target: NoticeTarget) => void>();
  /** A press comes before the screens that it opens. */
  let waiting: NoticeTarget | null = null;
  let mayHaveMissedPress = true;

  function deliver(target: NoticeTarget | null): void {
    if (target) {
      waiting = listeners.size === 0 ? target : null;
      listeners.forEach(listener => listener(target));
    }
  }

  async function onEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      mayHaveMissedPress = false;
      deliver(targetOf(detail.notification));
    }
  }

  async function deliverOpeningPress(): Promise<void> {
    const opening = await notifee.getInitialNotification();
    if (mayHaveMissedPress) {
      mayHaveMissedPress = false;
      deliver(targetOf(opening?.notification));
    }
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return {
    show,
    clearAll: () => notifee.cancelDisplayedNotifications(),
    onPress(listener) {
      listeners.add(listener);
      deliver(waiting);
      void deliverOpeningPress();
      return () => listeners.delete(listener);
    },
  };
}
