import {randomLcg, randomNormal} from 'd3-random';

export type Range = readonly [least: number, most: number];

export type Chance = {
  happens(probability: number): boolean;
  within(range: Range): number;
  normal(): number;
  pick<T>(items: readonly T[], weightOf?: (item: T) => number): T;
  /** A stream of its own, so that one searcher's luck never depends on another's. */
  fork(): Chance;
};

export function createChance(seed: number): Chance {
  const random = randomLcg(seed);
  return {
    happens: probability => random() < probability,
    within: ([least, most]) => least + random() * (most - least),
    normal: randomNormal.source(random)(),
    pick(items, weightOf = () => 1) {
      let total = 0;
      return items.reduce(
        (chosen, item) => {
          const weight = weightOf(item);
          total += weight;
          return random() * total < weight ? item : chosen;
        },
        items[0] as (typeof items)[number],
      );
    },
    // Seeded with a plain draw, the fork would be this same stream, one draw on.
    fork: () => createChance(Math.sqrt(random())),
  };
}
