import type {Weights} from '../src/linear';

/** Gives, for any group, weights fitted without that group's examples. */
export function leavingOut<Example>(
  examples: readonly Example[],
  groupOf: (example: Example) => string,
  fit: (kept: Example[]) => Weights,
): (group: string) => Weights {
  const fitted = new Map<string, Weights>();
  return group => {
    const weights =
      fitted.get(group) ??
      fit(examples.filter(example => groupOf(example) !== group));
    fitted.set(group, weights);
    return weights;
  };
}

/** The margin that only the given share of genuine items reaches. */
export function thresholdFor(
  margins: readonly number[],
  share: number,
): number {
  const highestFirst = [...margins].sort((a, b) => b - a);
  const margin = highestFirst[Math.floor(margins.length * share)];
  if (margin === undefined) {
    throw new Error('There are no genuine rows to set a threshold with.');
  }
  return Math.ceil(margin * 1000) / 1000;
}
