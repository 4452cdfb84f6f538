import {useRef, useState, type RefObject} from 'react';
import type {ScrollView} from 'react-native';
import {useStore} from 'zustand';
import type {PermissionKind} from '../../ports/Permissions';
import type {PermissionStep} from '../../services/coverage/types';
import {useServices} from '../../shared/hooks';

interface NextStep {
  next: PermissionStep | undefined;
  moveOnFrom: (kind: PermissionKind) => void;
  /** For the screen, so that each step starts at its top. */
  scroll: RefObject<ScrollView | null>;
}

/** Walks through the steps that are `wanted`. */
export function useNextStep(
  wanted: (step: PermissionStep) => boolean,
): NextStep {
  const steps = useStore(useServices().coverage.state, state => state.steps);
  const scroll = useRef<ScrollView>(null);
  // An iPhone doesn't tell how some steps were answered, so each is offered once.
  const [offered, setOffered] = useState<PermissionKind[]>([]);
  return {
    scroll,
    next: steps.find(step => wanted(step) && !offered.includes(step.kind)),
    moveOnFrom(kind) {
      setOffered(kinds => [...kinds, kind]);
      scroll.current?.scrollTo({y: 0, animated: false});
    },
  };
}
