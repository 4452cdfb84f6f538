import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {PermissionKind} from '../../../src/ports/Permissions';
import type {Prompts} from '../../standIns/phone/prompts';
import {CONTACTS} from './samples';

const ASKS_TO: Record<PermissionKind, string> = {
  call: 'screen calls',
  sms: 'receive texts',
  web: 'filter web pages',
  notify: 'send notifications',
  contacts: 'read contacts',
  chatMessages: 'read message notifications',
  background: 'run in the background',
};

export function SystemPrompts({prompts}: {prompts: Prompts}): ReactElement {
  const {permission, contact} = useStore(prompts);
  return (
    <>
      {permission && (
        <div className="prompt">
          <p>Allow Kithbell to {ASKS_TO[permission.kind]}?</p>
          <button className="filled" onClick={() => permission.answer(true)}>
            Allow
          </button>
          <button onClick={() => permission.answer(false)}>Deny</button>
        </div>
      )}
      {contact && (
        <div className="prompt">
          <p>Choose a contact</p>
          {CONTACTS.map(each => (
            <button key={each.name} onClick={() => contact.answer(each)}>
              {each.name}
            </button>
          ))}
          <button onClick={() => contact.answer(null)}>Cancel</button>
        </div>
      )}
    </>
  );
}
