import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type {Handoff} from '../ports/Phone';

export const sharing: Pick<Handoff, 'share' | 'copy' | 'paste'> = {
  async share(message) {
    await Share.open({message, failOnCancel: false});
  },
  copy: async text => Clipboard.setString(text),
  paste: () => Clipboard.getString(),
};
