import {createHash} from 'node:crypto';

export type Dice = ReturnType<typeof createDice>;

/** The same seed gives the same throws. */
export function createDice(seed: string) {
  let throws = 0;
  const next = () =>
    createHash('sha256').update(`${seed} ${throws++}`).digest().readUInt32BE() /
    2 ** 32;
  return {
    chance: (probability: number) => next() < probability,
    pick: <Item>(items: readonly Item[]) =>
      items[Math.floor(next() * items.length)]!,
  };
}
