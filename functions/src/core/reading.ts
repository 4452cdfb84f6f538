import {
  familyPaths,
  type Device,
  type Family,
  type Member,
  type Membership,
} from '@kithbell/contract/family';
import type {Firestore, Query, Transaction} from 'firebase-admin/firestore';

export async function readDocument<Shape>(
  db: Firestore,
  path: string,
  transaction?: Transaction,
): Promise<Shape | undefined> {
  const reference = db.doc(path);
  const snapshot = await (transaction?.get(reference) ?? reference.get());
  return snapshot.data() as Shape | undefined;
}

export async function readMatching<Shape>(
  query: Query,
  transaction?: Transaction,
): Promise<Shape[]> {
  const {docs} = await (transaction?.get(query) ?? query.get());
  return docs.map(each => each.data() as Shape);
}

type Reader<Result> = (
  db: Firestore,
  id: string,
  transaction?: Transaction,
) => Promise<Result>;

export const readMembership: Reader<Membership | undefined> = (
  db,
  userId,
  transaction,
) => readDocument(db, familyPaths.membership(userId), transaction);

export const readFamily: Reader<Family | undefined> = (
  db,
  familyId,
  transaction,
) => readDocument(db, familyPaths.family(familyId), transaction);

export const readMembers: Reader<Member[]> = (db, familyId, transaction) =>
  readMatching(db.collection(familyPaths.members(familyId)), transaction);

export const readDevices: Reader<Device[]> = (db, familyId, transaction) =>
  readMatching(db.collection(familyPaths.devices(familyId)), transaction);
