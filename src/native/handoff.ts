import Clipboard from '@react-native-clipboard/clipboard';
import {Linking} from 'react-native';
import Share from 'react-native-share';
import type {Handoff} from '../ports/Phone';
import {onForeground} from './foreground';
import NativePhone from './specs/NativePhone';
import {removerOf} from './subscriptions';

export const handoff: Omit<Handoff, 'onAppLink'> = {
  async share(message) {
    await Share.open({message, failOnCancel: false});
  },
  copy: async text => Clipboard.setString(text),
  paste: () => Clipboard.getString(),
  dial: e164 => Linking.openURL(`tel:${e164}`),
  openSite: domain => Linking.openURL(`https://${domain}/`),
  // iOS resolves nil as undefined.
  pickContact: async () => (await NativePhone.pickContact()) ?? null,

  onSharedText(listener) {
    async function deliver(): Promise<void> {
      const text = await NativePhone.takeSharedText();
      if (text) {
        listener(text);
      }
    }
    void deliver();
    return removerOf(NativePhone.onTextShared(deliver), onForeground(deliver));
  },
};
