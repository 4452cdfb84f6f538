import {arrivedAt} from '@kithbell/contract/alerts';
import {DAY} from '@kithbell/contract/time';
import type {Instant} from '@kithbell/contract/vocabulary';
import {arrayOf, isString} from '../core/guards';
import {thisDevice} from '../family/thisDevice';
import type {Needs} from '../Services';
import {newsOf} from './alertNotice';
import type {OpenedAlert} from './sealedParts';

const TOLD = 'alerts/told/';

/** Notifies of an alert once, however many ways and times it arrives. */
export interface Announcer {
  load(): Promise<void>;
  announce(opened: OpenedAlert): Promise<void>;
}

const dayOf = (time: Instant): number => Math.floor(time / DAY);

export function createAnnouncer({
  core,
  settings,
  family,
}: Needs<'settings' | 'family'>): Announcer {
  /** By the day that their alerts expire, so that old ones go a day at a time. */
  let told = new Map<string, string[]>();
  const showing = new Set<string>();

  function save(day: string, today: number): Promise<void> {
    const changes: Record<string, unknown> = {[TOLD + day]: told.get(day)};
    for (const past of [...told.keys()].filter(each => Number(each) < today)) {
      told.delete(past);
      changes[TOLD + past] = undefined;
    }
    return core.data.write(changes);
  }

  return {
    async load() {
      told = await core.data.readAll(TOLD, arrayOf(isString));
    },
    async announce(opened) {
      const {alert} = opened;
      const {household} = family.state.getState();
      const thisPhone = thisDevice({core, family});
      // What came before this phone did is history, not news.
      if (!household || !thisPhone || arrivedAt(alert) < thisPhone.addedAt) {
        return;
      }
      const news = newsOf(core.i18n.t, opened, household);
      const day = String(dayOf(alert.expiresAt));
      if (!news || showing.has(news.key) || told.get(day)?.includes(news.key)) {
        return;
      }
      showing.add(news.key);
      try {
        await settings.notify(news.notice);
        told.set(day, [...(told.get(day) ?? []), news.key]);
      } finally {
        showing.delete(news.key);
      }
      await save(day, dayOf(alert.updatedAt));
    },
  };
}
