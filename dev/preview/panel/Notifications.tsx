import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {SimulatedPhone} from '../../standIns/phone/simulatedPhone';

const HANDED_TO = {share: 'Share sheet', dial: 'Dialled', browser: 'Browser'};

export function Notifications({
  device,
}: {
  device: SimulatedPhone;
}): ReactElement {
  const {notices, handoffs, clipboard} = useStore(device.system);
  const handoff = handoffs.at(-1);
  return (
    <>
      <label className="field">
        Clipboard
        <input
          value={clipboard}
          onChange={({target}) =>
            device.system.setState({clipboard: target.value})
          }
        />
      </label>
      {handoff && (
        <p className="handoff">
          <b>{HANDED_TO[handoff.to]}:</b> {handoff.text}
        </p>
      )}
      <h3>Notifications</h3>
      {notices.length === 0 && <p>None yet.</p>}
      <ul aria-label="Notifications">
        {notices.map(({id, title, body}) => (
          <li key={id}>
            <button onClick={() => device.pressNotice(id)}>
              <b>{title}</b> {body}
            </button>
          </li>
        ))}
      </ul>
    </>
  );
}
