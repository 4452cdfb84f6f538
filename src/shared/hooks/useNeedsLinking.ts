import {useStore} from 'zustand';
import {useHousehold} from './useHousehold';
import {useServices} from './useServices';

/** A family's first phone is left out: it is about to make the key itself. */
export function useNeedsLinking(): boolean {
  const {devices, family} = useHousehold();
  const linked = useStore(useServices().keys.state, state => state.linked);
  return !linked && devices.length + family.departures > 1;
}
