export const PROJECT_ID = 'demo-kithbell';
export const LOOPBACK = '127.0.0.1';
export const DEV_PORT = 7400;
export const EMULATOR_REPORT_SECRET = 'known-to-every-developer';

const PORT_NAMES = [
  'preview',
  'auth',
  'firestore',
  'functions',
  'websocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

export type PortMap = Record<(typeof PORT_NAMES)[number], number>;

/** One number moves every port, so that two sets of emulators can run at once. */
export function portsFrom(firstPort: number): PortMap {
  return Object.fromEntries(
    PORT_NAMES.map((name, index) => [name, firstPort + index]),
  ) as PortMap;
}

export function emulatedFunctionsUrl(host: string, ports: PortMap): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`;
}
