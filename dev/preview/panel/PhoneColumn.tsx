import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {Slot} from '../slot';
import type {Stage} from '../stage';
import {ArrivalForms} from './ArrivalForms';
import {Notifications} from './Notifications';
import {SystemControls} from './SystemControls';
import {SystemPrompts} from './SystemPrompts';

interface PhoneColumnProps {
  index: number;
  slot: Slot;
  stage: Stage;
}

export function PhoneColumn({
  index,
  slot,
  stage,
}: PhoneColumnProps): ReactElement {
  const {device, bootId} = useStore(slot.state);
  const {width, height} = useStore(stage.state);
  const name = `Phone ${index + 1}`;
  return (
    <section key={bootId}>
      <iframe
        title={name}
        name={String(index)}
        src="./phone.html"
        width={width}
        height={height}
      />
      <aside aria-label={`Outside ${name}`}>
        <h2>
          {name} <small>{device.ports.phone.model}</small>
        </h2>
        <SystemPrompts prompts={device.prompts} />
        <ArrivalForms device={device} />
        <SystemControls slot={slot} device={device} />
        <Notifications device={device} />
      </aside>
    </section>
  );
}
