import { toBoolean, toNodes, toNumber, toScalars, toText } from '../values.js';

const CHARACTERS_IN_A_STEP = 8;

const counted = (list, { record }) => {
  if (list.length > 1) record.spend(list.length);
  return list;
};

/** How each kind of parameter takes its argument, which comes as `(context) => value`. */
const READERS = {
  text: (argument, context) => {
    const text = toText(argument(context));
    if (text.length > 100) context.record.spend(text.length / CHARACTERS_IN_A_STEP);
    return text;
  },
  number: (argument, context) => toNumber(argument(context), context),
  boolean: (argument, context) => toBoolean(argument(context)),
  nodes: (argument, context) => toNodes(argument(context)),
  texts: (argument, context) =>
    counted(toScalars(argument(context)), context).map((one) => READERS.text(() => one, context)),
  numbers: (argument, context) =>
    counted(toScalars(argument(context)), context).map((one) => toNumber(one, context)),
  value: (argument, context) => argument(context),
  unread: (argument) => argument,
};

/**
 * Describes a function of the formula language. `type` is what it gives. `signature` lists its
 * parameters by their kinds above; "?" marks an optional one, "*" one that may repeat, and a
 * leading "context" hands `work` the context first.
 */
export const define = (type, signature, work) => {
  const parameters = signature.split(' ').filter((word) => word && word !== 'context');
  const readers = parameters.map((word) => READERS[word.replace(/[?*]$/, '')]);
  const wantsContext = signature.startsWith('context');
  return {
    type,
    arity: [
      parameters.filter((word) => !/[?*]$/.test(word)).length,
      signature.endsWith('*') ? Infinity : parameters.length,
    ],
    call: (args, context) => {
      const values = args.map((arg, at) => (readers[at] ?? readers.at(-1))(arg, context));
      return wantsContext ? work(context, ...values) : work(...values);
    },
  };
};
