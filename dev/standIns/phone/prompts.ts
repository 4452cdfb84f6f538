import {createStore, type StoreApi} from 'zustand/vanilla';
import type {PermissionKind} from '../../../src/ports/Permissions';
import type {PickedContact} from '../../../src/ports/Phone';

/** The system's dialogs that are waiting for an answer. */
export type Prompts = StoreApi<{
  permission: {kind: PermissionKind; answer(allow: boolean): void} | null;
  contact: {answer(contact: PickedContact | null): void} | null;
}>;

export const createPrompts = (): Prompts =>
  createStore<ReturnType<Prompts['getState']>>(() => ({
    permission: null,
    contact: null,
  }));
