import type {
  PermissionKind,
  Permissions,
  PhoneStatus,
} from '../../../src/ports/Permissions';
import type {Prompts} from './prompts';
import {webFilterState, type System} from './systemState';

const NOT_ASKED: PhoneStatus['permissions'] = {
  call: 'notAsked',
  sms: 'notAsked',
  web: 'notAsked',
  notify: 'notAsked',
  contacts: 'notAsked',
  chatMessages: 'notAsked',
  background: 'notAsked',
};

const ON_IOS: Partial<PhoneStatus['permissions']> = {
  sms: 'unknown',
  contacts: 'unavailable',
  chatMessages: 'unavailable',
};

export function simulatePermissions(
  system: System,
  prompts: Prompts,
): Permissions {
  function request(kind: PermissionKind): Promise<void> {
    return new Promise(resolve => {
      function answer(allow: boolean): void {
        prompts.setState({permission: null});
        system.setState(({answers}) => ({
          answers: {...answers, [kind]: allow ? 'granted' : 'denied'},
        }));
        resolve();
      }
      prompts.setState({permission: {kind, answer}});
    });
  }

  return {
    request,
    async openSettings(kind) {
      void request(kind);
    },
    async status() {
      const {platform, answers, work} = system.getState();
      const android = platform === 'android';
      return {
        permissions: {...NOT_ASKED, ...answers, ...(android ? {} : ON_IOS)},
        webFilter: webFilterState(system),
        staysAwake:
          android &&
          Boolean(work?.stayAwake) &&
          answers.background === 'granted',
      };
    },
    onChange: listener =>
      system.subscribe((now, before) => {
        if (
          now.answers !== before.answers ||
          now.webFilterFault !== before.webFilterFault ||
          now.snapshot?.webFilter !== before.snapshot?.webFilter ||
          now.work?.webFilter !== before.work?.webFilter ||
          now.work?.stayAwake !== before.work?.stayAwake
        ) {
          listener();
        }
      }),
  };
}
