import {portsFrom, type PortMap} from '../../dev/emulatorAddress';

const TEST_PORT = 7420;

export function chosenPorts(defaultPort = TEST_PORT): PortMap {
  return portsFrom(Number(process.env.KITHBELL_PORT) || defaultPort);
}
