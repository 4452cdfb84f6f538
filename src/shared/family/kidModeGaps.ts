import type {Device} from '@kithbell/contract/family';
import {CAPABILITIES, type LimitCode} from '../../domain/capabilities';
import {unique} from '../../domain/unique';

/** The parts of Kid mode that these phones cannot do at all. */
export function kidModeGaps(phones: Device[]): LimitCode[] {
  return unique(
    phones
      .flatMap(({platform}) => Object.values(CAPABILITIES[platform].kid))
      .filter(({possible}) => !possible)
      .flatMap(({limits}) => limits),
  );
}
