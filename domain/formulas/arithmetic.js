const KEPT_DIGITS = 13;
const NOISE = 4 * Number.EPSILON;

/**
 * Binary fractions make 0.1 + 0.2 come out as 0.30000000000000004. A result that is that close to
 * a short decimal becomes it. `scale` is the size of the numbers that it was worked out from.
 */
export const withoutNoise = (result, scale = Math.abs(result)) => {
  if (Number.isInteger(result) || !Number.isFinite(result)) return result;
  const places = KEPT_DIGITS - Math.ceil(Math.log10(scale));
  const short = places >= 0 && places <= 100 ? Number(result.toFixed(places)) : result;
  return Math.abs(short - result) <= scale * NOISE ? short : result;
};

const larger = (left, right) => Math.max(Math.abs(left), Math.abs(right));

export const ARITHMETIC = {
  '+': (left, right) => withoutNoise(left + right, larger(left, right)),
  '-': (left, right) => withoutNoise(left - right, larger(left, right)),
  '*': (left, right) => withoutNoise(left * right),
  div: (left, right) => withoutNoise(left / right),
  mod: (left, right) => withoutNoise(left % right, Math.abs(left)),
};

/** Halves go away from zero, as they do on paper. */
export const round = (number, places = 0) => {
  const whole = Math.round(withoutNoise(Math.abs(number) * 10 ** Math.trunc(places)));
  if (whole > Number.MAX_SAFE_INTEGER) return number;
  return Math.sign(number) * Number(`${whole}e${-Math.trunc(places)}`);
};
