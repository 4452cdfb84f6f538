import {createRoot} from 'react-dom/client';
import {PhoneColumn} from './panel/PhoneColumn';
import {Toolbar} from './panel/Toolbar';
import {createStage} from './stage';

/** The emulators start empty, so the phones of an earlier run have no accounts. */
async function forgetEarlierRun(): Promise<void> {
  if (localStorage.getItem('run') !== PREVIEW_RUN.id) {
    localStorage.clear();
    localStorage.setItem('run', PREVIEW_RUN.id);
    for (const {name = ''} of await indexedDB.databases()) {
      indexedDB.deleteDatabase(name);
    }
  }
}

await forgetEarlierRun();
const stage = createStage(new URLSearchParams(location.search));
window.kithbellStage = stage;

createRoot(document.getElementById('root')!).render(
  <>
    <Toolbar stage={stage} />
    <main>
      {stage.slots.map((slot, index) => (
        <PhoneColumn key={index} index={index} slot={slot} stage={stage} />
      ))}
    </main>
  </>,
);
