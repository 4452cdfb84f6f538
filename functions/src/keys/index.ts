import {sendKeyGrants} from './grants';
import {closeLink, postLinkMessage} from './links';
import {publishKey} from './publishKey';

export const keyHandlers = {
  publishKey,
  sendKeyGrants,
  postLinkMessage,
  closeLink,
};
