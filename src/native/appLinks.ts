import {Linking} from 'react-native';
import type {Handoff} from '../ports/Phone';

/** Listens from the start, since a link can reach an app that is running with no screen yet. */
export function listenForAppLinks(): Handoff['onAppLink'] {
  const listeners = new Set<(url: string) => void>();
  /** The link that opened the app is offered again to every new listener. */
  const followed = new Set<string>();
  let waiting: string | null = null;

  function deliver(url: string): void {
    followed.add(url);
    waiting = listeners.size === 0 ? url : null;
    listeners.forEach(listener => listener(url));
  }

  Linking.addEventListener('url', ({url}) => deliver(url));

  return listener => {
    listeners.add(listener);
    if (waiting) {
      deliver(waiting);
    }
    void Linking.getInitialURL().then(url => {
      if (url && !followed.has(url)) {
        deliver(url);
      }
    });
    return () => listeners.delete(listener);
  };
}
