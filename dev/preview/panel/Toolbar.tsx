import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {Stage, StageState} from '../stage';
import {Choice} from './Choice';

const HINTS: Record<StageState['readyFamily'], string> = {
  none: 'Start on any phone, or load an organiser, a grandparent and a child.',
  loading: 'Creating the family and linking its phones…',
  loaded: 'The family is ready. Send Phone 2 the scam text, and watch Phone 1.',
  failed: "The family could not be loaded. The browser's console says why.",
};

export function Toolbar({stage}: {stage: Stage}): ReactElement {
  const state = useStore(stage.state);
  return (
    <header>
      <h1>Kithbell preview</h1>
      <button
        className="filled"
        disabled={state.readyFamily === 'loading'}
        onClick={stage.loadReadyFamily}>
        Load a ready family
      </button>
      <p role="status">{HINTS[state.readyFamily]}</p>
      <Choice
        label="Purchase"
        value={state.purchase}
        options={[
          ['succeeds', 'Succeeds'],
          ['fails', 'Fails'],
          ['cancelled', 'Is cancelled'],
        ]}
        onChange={purchase => stage.state.setState({purchase})}
      />
      <Choice
        label="Width"
        value={state.width}
        options={[
          [320, '320'],
          [375, '375'],
          [430, '430'],
        ]}
        onChange={width => stage.state.setState({width})}
      />
      <Choice
        label="Text size"
        value={state.textScale}
        options={[
          [1, '100%'],
          [1.5, '150%'],
          [2, '200%'],
        ]}
        onChange={textScale => stage.state.setState({textScale})}
      />
    </header>
  );
}
