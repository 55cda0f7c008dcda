// The parameters of the Park-Miller generator. Their product is a safe integer.
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a function that picks items in a pseudorandom sequence determined by `seed`. */
export function createRandomPicker(seed: string) {
  let state = 1;
  for (let index = 0; index < seed.length; index++) {
    state = (state * MULTIPLIER + seed.charCodeAt(index)) % MODULUS;
  }

  return function pickItem<Item>(items: readonly [Item, ...Item[]]): Item {
    state = (state * MULTIPLIER) % MODULUS;
    return items[state % items.length] ?? items[0];
  };
}
