const UINT32_RANGE = 2 ** 32;

export function createSeed() {
  return Math.floor(Math.random() * UINT32_RANGE);
}

/** Returns a function that yields numbers in [0, 1), the same sequence for the same `seed`. */
export function createRandomGenerator(seed) {
  'worklet';
  let state = seed;
  // A Weyl sequence, passed through the 32-bit finalizer of MurmurHash3.
  return () => {
    state = (state + 0x9e3779b9) >>> 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / UINT32_RANGE;
  };
}
