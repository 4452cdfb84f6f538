import {
  hashOf,
  marginOf,
  slotOf,
  type LinearModel,
  type Weights,
} from '../src/linear';
import {readLink} from '../src/linkFeatures';
import {isJudgedByName, standingOf} from '../src/standing';
import type {Link} from '../src/subjects';
import {fit, type Example, type FitSettings} from './fit';
import {leavingOut, thresholdFor} from './heldOut';
import type {Row} from './rows';
import {WRITTEN, writtenLinks} from './written';

export interface TrainedLinks {
  model: LinearModel;
  /** A model that never saw the link's domain. */
  withoutDomain(link: Link): LinearModel;
  /** A model that never saw the row's source or, for the two main lists, its domain. */
  withoutSource(row: Row<Link>): LinearModel;
}

const SETTINGS: FitSettings = {
  slots: 360_007,
  passes: 3,
  rate: 0.25,
  decay: 0.002,
  dropout: 0.05,
  signalRate: 0.5,
};
const FOLDS = 4;
/** Each is nine tenths of its class, so nothing could be learnt without it. */
const MAIN_SOURCES = ['crux', 'phishdb-hosts'];
/** Half of the false alarms allowed, since other sources will do worse. */
const FLAGGED_SHARE = 0.005;
const BLOCKED_SHARE = 0.00005;

function fitLinks(examples: readonly Example[]): Weights {
  return fit(examples, SETTINGS);
}

function foldOf(link: Link): string {
  return String(slotOf(hashOf(link.domain) >>> 8, FOLDS));
}

export function trainLinks(rows: readonly Row<Link>[]): TrainedLinks {
  const examples = [...rows, ...writtenLinks(rows)]
    .filter(row => isJudgedByName(standingOf(row.subject)))
    .map(row => ({
      ...row,
      ...readLink(row.subject),
      importance: 1,
    }));
  const byFold = leavingOut(examples, ({subject}) => foldOf(subject), fitLinks);
  const bySource = leavingOut(examples, ({source}) => source, fitLinks);
  const unseen = ({source, subject}: Row<Link>): Weights =>
    MAIN_SOURCES.includes(source) ? byFold(foldOf(subject)) : bySource(source);

  const genuine = examples
    .filter(({isScam, source}) => !isScam && source !== WRITTEN)
    .map(example => ({
      margin: marginOf(unseen(example), example.features),
      canBlock: example.address.hasWarningSign,
    }));
  const thresholds = {
    suspicious: thresholdFor(
      genuine.map(({margin}) => margin),
      FLAGGED_SHARE,
    ),
    scam: thresholdFor(
      genuine.map(({margin, canBlock}) => (canBlock ? margin : 0)),
      BLOCKED_SHARE,
    ),
  };
  return {
    model: {...thresholds, ...fitLinks(examples)},
    withoutDomain: link => ({...thresholds, ...byFold(foldOf(link))}),
    withoutSource: row => ({...thresholds, ...unseen(row)}),
  };
}
