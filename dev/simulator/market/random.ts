// Read once, because each access to a global is slow inside Jest's sandbox.
const { floor, imul } = Math;

const UINT32_RANGE = 4294967296;
const MODULUS = 2147483647;
const MULTIPLIER = 48271;

export type Random = () => number;

/** Derives an independent seed. Squaring makes the result non-linear in `value`. */
export function combineSeed(seed: number, value: number): number {
  let hash = imul(seed, 0x9e3779b1) + imul(value, 0x85ebca6b);
  for (let round = 0; round < 3; round += 1) {
    hash = imul(hash + floor(hash / 65536), 2 * hash + 0x2c1b3c6d);
  }
  return (hash + UINT32_RANGE) % UINT32_RANGE;
}

export function combineTextSeed(seed: number, text: string): number {
  return [...text].reduce((hash, character) => combineSeed(hash, character.charCodeAt(0)), seed);
}

/** Returns a Lehmer generator of uniform values between 0 and 1. */
export function createRandom(seed: number): Random {
  let state = (seed % (MODULUS - 1)) + 1;
  return () => {
    const product = state * MULTIPLIER;
    state = product - floor(product / MODULUS) * MODULUS;
    return state / MODULUS;
  };
}

/** Approximates the standard normal distribution. */
export function sampleNormal(random: Random): number {
  return (random() + random() + random() - 1.5) * 2;
}

/** Returns continuous noise between -1 and 1, with an independent value at each integer. */
export function sampleNoise(seed: number, position: number): number {
  const index = floor(position);
  const left = combineSeed(seed, index) / UINT32_RANGE;
  const right = combineSeed(seed, index + 1) / UINT32_RANGE;
  return 2 * (left + (right - left) * (position - index)) - 1;
}
