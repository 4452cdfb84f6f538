import type {Language} from '@kithbell/contract/vocabulary';
import type {Notice, NoticeCategory} from '../../ports/Notifier';
import type {Service, Watched} from '../core/types';

export interface Preferences {
  language: Language;
  /** How numbers without a country code are read. Starts from the SIM, or else the locale. */
  region: string;
  notifications: Record<NoticeCategory, boolean>;
  /** The member has been through Permissions once. */
  setupDone: boolean;
}

export interface Settings extends Service {
  state: Watched<Preferences>;
  update(changes: Partial<Preferences>): Promise<void>;
  /** Shows a notification, unless its category is switched off. */
  notify(notice: Notice): Promise<void>;
}
