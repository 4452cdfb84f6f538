import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {PermissionKind} from '../../../src/ports/Permissions';
import type {SimulatedPhone} from '../../standIns/phone/simulatedPhone';
import type {Slot} from '../slot';
import {Choice} from './Choice';

const PERMISSIONS: Array<[PermissionKind, string]> = [
  ['call', 'Call screening'],
  ['sms', 'Message access'],
  ['web', 'Web filter'],
  ['notify', 'Notifications'],
  ['contacts', 'Contacts'],
  ['chatMessages', 'Chat messages'],
  ['background', 'Background use'],
];

export function SystemControls({
  slot,
  device,
}: {
  slot: Slot;
  device: SimulatedPhone;
}): ReactElement {
  const {airplaneMode, answers, webFilterFault} = useStore(device.system);
  return (
    <>
      <div className="row">
        <label>
          <input
            type="checkbox"
            checked={airplaneMode}
            onChange={({target}) => device.setAirplaneMode(target.checked)}
          />
          Airplane mode
        </label>
        <button onClick={slot.restart}>Restart</button>
      </div>
      <details>
        <summary>System settings</summary>
        {PERMISSIONS.map(([kind, name]) => (
          <label key={kind}>
            <input
              type="checkbox"
              checked={answers[kind] === 'granted'}
              onChange={({target}) =>
                device.system.setState({
                  answers: {
                    ...answers,
                    [kind]: target.checked ? 'granted' : 'denied',
                  },
                })
              }
            />
            {name}
          </label>
        ))}
        <Choice
          label="Filter fault"
          value={webFilterFault}
          options={[
            [null, 'None'],
            ['privateDns', 'Private DNS'],
            ['otherVpn', 'Another VPN'],
            ['stopped', 'Does not start'],
          ]}
          onChange={fault => device.system.setState({webFilterFault: fault})}
        />
        <div className="row">
          <button onClick={() => slot.replace('android')}>New Android</button>
          <button onClick={() => slot.replace('ios')}>New iPhone</button>
        </div>
      </details>
    </>
  );
}
