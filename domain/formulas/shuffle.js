const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 16_807;

/** Park and Miller's generator, which the XForms specification names so that a seed means one order everywhere. */
const generatorFrom = (seed) => {
  let state = Math.trunc(seed) % MODULUS || 0;
  if (state <= 0) state += MODULUS - 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  };
};

/** The items in a random order, which is always the same for one `seed`. */
export const shuffled = (items, seed) => {
  const random = seed === undefined ? Math.random : generatorFrom(seed);
  const order = [];
  items.forEach((item, index) => {
    const place = Math.floor(random() * (index + 1));
    order[index] = order[place];
    order[place] = item;
  });
  return order;
};
