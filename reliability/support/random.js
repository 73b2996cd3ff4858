import { createHash } from 'node:crypto';

const UINT32_COUNT = 2 ** 32;

/** Returns a generator whose results depend only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    const digest = createHash('sha256').update(`${seed}/${drawCount}`).digest();
    return digest.readUInt32BE() / UINT32_COUNT;
  }

  /** `min` and `max` are inclusive. */
  function drawInteger(min, max) {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  return {
    drawInteger,
    drawBoolean: (probability) => drawFraction() < probability,
    drawItem: (items) => items[drawInteger(0, items.length - 1)],
  };
}
