export type NoticeCategory =
  /** A suspicious call that is ringing, a flagged text, a stopped page or a follow-up. */
  | 'warnings'
  | 'blockedCalls'
  | 'familyAlerts'
  /** A relative's protection has stopped, or Premium has ended. */
  | 'familyHealth';

export type NoticeTarget = {
  screen: 'event' | 'alert' | 'plan';
  /** Of the event, the alert or the family. */
  id: string;
};

export interface Notice {
  /** Showing the same id again replaces the notification. */
  id: string;
  category: NoticeCategory;
  title: string;
  body: string;
  target: NoticeTarget;
}

export interface Notifier {
  /** `categoryName` labels the category in the system's settings. */
  show(notice: Notice, categoryName: string): Promise<void>;
  clearAll(): Promise<void>;
  /** Also delivers the press that opened the app. */
  onPress(listener: (target: NoticeTarget) => void): () => void;
}
