import {sendKeyGrants} from './grants';
import {closeLink, postLinkMessage} from './links';
import {publishKey} from './publishKey';

export {eraseDeviceKeys} from './eraseDeviceKeys';
export {requireCurrentKey} from './requireCurrentKey';

export const keyHandlers = {
  publishKey,
  sendKeyGrants,
  postLinkMessage,
  closeLink,
};
