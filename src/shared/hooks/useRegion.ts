import {useStore} from 'zustand';
import {useServices} from './useServices';

/** The region that numbers are read and shown in. */
export function useRegion(): string {
  return useStore(useServices().settings.state, state => state.region);
}
