import type {ReactElement} from 'react';
import type {CheckEvent} from '../../domain/types';
import {warns} from '../../domain/verdicts';
import {Appear, Stack} from '../components';
import {useHousehold} from '../hooks';
import {TipLinks} from '../tips/TipLinks';
import {RealContact} from './RealContact';
import {ShareToFamily} from './ShareToFamily';
import {SubjectActions} from './SubjectActions';
import {VerdictCard} from './VerdictCard';
import {VerdictParts} from './VerdictParts';

interface Props {
  event: CheckEvent;
  /** Opened from Activity, and not checked just now. */
  past?: boolean;
}

/** A verdict with its evidence and all that can be done about it. */
export function VerdictReport({event, past = false}: Props): ReactElement {
  const {isKid} = useHousehold();
  const {target, realContact, parts, topic} = event.result;
  return (
    <Appear key={event.id}>
      <Stack>
        <VerdictCard event={event} />
        {realContact && !isKid && <RealContact organisation={realContact} />}
        <ShareToFamily event={event} />
        {target && !isKid && (
          <SubjectActions event={event} target={target} past={past} />
        )}
        {warns(event.result) && <TipLinks topic={topic} />}
        {parts.length > 1 && <VerdictParts parts={parts} />}
      </Stack>
    </Appear>
  );
}
