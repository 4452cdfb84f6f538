import type {Settings} from '../settings/types';

/** The SIMs' regions, or the member's setting on a phone with none. */
export function regionsOrSetting(
  simRegions: string[],
  settings: Settings,
): string[] {
  return simRegions.length > 0
    ? simRegions
    : [settings.state.getState().region];
}
