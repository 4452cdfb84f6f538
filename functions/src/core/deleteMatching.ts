import type {Query} from 'firebase-admin/firestore';

const PAGE_SIZE = 400;

export async function deleteMatching(query: Query): Promise<void> {
  const page = query.select().limit(PAGE_SIZE);
  for (let found = await page.get(); !found.empty; found = await page.get()) {
    const batch = query.firestore.batch();
    found.forEach(({ref}) => batch.delete(ref));
    await batch.commit();
  }
}
