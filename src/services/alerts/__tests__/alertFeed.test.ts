import type {AlertPage} from '@kithbell/contract/alerts';
import type {Needs} from '../../Services';
import {createAlertFeed} from '../alertFeed';

test('a page from before a member was linked does not hide the older alerts that they may now read', async () => {
  const replies: Array<(page: AlertPage) => void> = [];
  const server = {call: () => new Promise(reply => replies.push(reply))};
  const feed = createAlertFeed(
    {core: {server, now: Date.now}} as unknown as Needs<'keys'>,
    jest.fn(),
  );

  const unlinked = feed.loadNewest();
  feed.reset();
  replies[0]({alerts: [], next: null, unreadIds: []});
  await unlinked;
  expect(feed.paging().status).toBe('loading');

  const linked = feed.loadNewest();
  replies[1]({alerts: [], next: {id: 'older', expiresAt: 1}, unreadIds: []});
  await linked;
  expect(feed.paging()).toEqual({status: 'ready', hasMore: true});
});
