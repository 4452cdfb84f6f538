import {useState, type ReactElement} from 'react';
import type {SimulatedPhone} from '../../standIns/phone/simulatedPhone';
import {Choice} from './Choice';
import {SAMPLES, type Sample} from './samples';

const OUTCOMES = {
  rang: 'The phone rang.',
  blocked: 'The call was blocked.',
  delivered: 'The text arrived.',
  dismissed: "The text's notification was dismissed.",
  junk: 'The text went to Junk.',
  opened: 'The page opened.',
  stopped: 'The page was stopped.',
  called: 'The call went out.',
  shared: 'Shared to Kithbell.',
};

type Outcome = keyof typeof OUTCOMES;

export function ArrivalForms({device}: {device: SimulatedPhone}): ReactElement {
  const [sample, setSample] = useState(SAMPLES[0]![0]);
  const [edits, setEdits] = useState<Partial<Sample>>({});
  const [outcome, setOutcome] = useState('');
  const {from, message, page} = {...sample, ...edits};

  const edit =
    (field: keyof Sample) =>
    ({target}: {target: {value: string}}): void =>
      setEdits({...edits, [field]: target.value});

  const report = (act: () => Promise<Outcome>) => (): void => {
    setOutcome('');
    act().then(
      result => setOutcome(OUTCOMES[result]),
      (error: Error) => setOutcome(error.message),
    );
  };

  async function share(): Promise<Outcome> {
    device.shareToApp(message);
    return 'shared';
  }

  async function openPage(): Promise<Outcome> {
    if (page.startsWith('kithbell:')) {
      device.openAppLink(page);
      return 'shared';
    }
    return device.openPage(page);
  }

  return (
    <>
      <Choice
        label="Sample"
        value={sample}
        options={SAMPLES}
        onChange={chosen => {
          setSample(chosen);
          setEdits({});
        }}
      />
      <label className="field">
        Number or sender
        <input
          value={from}
          placeholder="Hidden number"
          onChange={edit('from')}
        />
      </label>
      <div className="row">
        <button onClick={report(() => device.ring(from || null))}>Ring</button>
        <button
          onClick={report(() => device.callOut(from).then(() => 'called'))}>
          Call out
        </button>
      </div>
      <textarea
        aria-label="Text message"
        rows={3}
        value={message}
        onChange={edit('message')}
      />
      <div className="row">
        <button onClick={report(() => device.text(from || null, message))}>
          Send text
        </button>
        <button onClick={report(share)}>Share to app</button>
      </div>
      <div className="row">
        <input aria-label="Page address" value={page} onChange={edit('page')} />
        <button onClick={report(openPage)}>Open page</button>
      </div>
      <output>{outcome}</output>
    </>
  );
}
