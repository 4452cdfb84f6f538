import {Linking} from 'react-native';
import type {Handoff} from '../ports/Phone';
import {onForeground} from './foreground';
import {sharing} from './sharing';
import NativePhone from './specs/NativePhone';
import {removerOf} from './subscriptions';

export const handoff: Omit<Handoff, 'onAppLink'> = {
  // Metro loads a named import when it is first used, so a launch skips these libraries.
  share: message => sharing.share(message),
  copy: text => sharing.copy(text),
  paste: () => sharing.paste(),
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
