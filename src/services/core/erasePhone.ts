import type {Ports} from '../../ports/Ports';

const UNDER_WAY = 'erasing';

export async function wasEraseInterrupted({storage}: Ports): Promise<boolean> {
  return Boolean((await storage.getMany([UNDER_WAY]))[UNDER_WAY]);
}

/** Leaves nothing of the account. The marker goes last, so a restart finishes the job. */
export async function erasePhone(ports: Ports): Promise<void> {
  const {storage} = ports;
  // A full disk must not stand in the way of emptying it.
  await storage.setMany({[UNDER_WAY]: 'yes'}).catch(() => undefined);
  const keys = await storage.getAllKeys();
  await Promise.all([
    storage.removeMany(keys.filter(key => key !== UNDER_WAY)),
    ports.secrets.clear(),
    ports.screening.reset(),
    ports.notifier.clearAll(),
    ports.backend.auth().signOut(),
  ]);
  await storage.removeMany([UNDER_WAY]);
}
