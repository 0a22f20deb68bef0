import { combineTextSeed, createRandom, type Random } from '../../dev/simulator/market/random';

/** Seeded random choices. */
export class Sampler {
  private readonly random: Random;

  /** Each `streamName` gives an independent sequence. */
  constructor(seed: number, streamName: string) {
    this.random = createRandom(combineTextSeed(seed, streamName));
  }

  /** Includes both bounds. */
  sampleInteger(min: number, max: number) {
    return min + Math.floor(this.random() * (max - min + 1));
  }

  sampleItem<Item>(items: readonly Item[]) {
    return items[this.sampleInteger(0, items.length - 1)];
  }

  shuffleItems<Item>(items: readonly Item[]) {
    return items
      .map(item => ({ item, sortKey: this.random() }))
      .sort((first, second) => first.sortKey - second.sortKey)
      .map(({ item }) => item);
  }
}
