import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

export type Weights<Item extends string> = Record<Item, number>;

/** A seeded source of random values: one seed always gives the same sequence. */
export class Random {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  nextFloat(min = 0, max = 1): number {
    return min + uniformFloat32(this.generator) * (max - min);
  }

  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number {
    return Math.floor(this.nextFloat(min, max + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFloat() < probability;
  }

  nextUuid(): string {
    const words = Int32Array.of(0, 0, 0, 0).map(() => this.generator.next());
    const hex = Buffer.from(words.buffer).toString('hex');
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20)}`;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.nextInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  /** `weights` are percentages. */
  pickWeighted<Item extends string>(weights: Weights<Item>): Item {
    let remainder = this.nextFloat(0, 100);
    for (const item in weights) {
      remainder -= weights[item];
      if (remainder < 0) return item;
    }
    throw new RangeError('weights must add up to 100');
  }
}
