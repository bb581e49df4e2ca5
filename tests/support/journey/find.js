// Both platforms describe their screen as a list of
// { id, path, kind: 'text' | 'group' | 'button' | 'input' | 'select', role, label, texts, testID,
//   value, checked, disabled }, where `path` holds the ids of an element's ancestors and its own.

const WORD = /[\p{L}\p{N}]/u;

// Icons are characters from the private use area.
const tidy = (text) =>
  text
    .replace(/\p{Co}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

const namesOf = ({ label, texts }) => [label ?? '', ...texts].map(tidy).filter(Boolean);

const runsOn = (before, after) => WORD.test(before ?? '') && WORD.test(after ?? '');

/** Whole words only, so that "0%" is not found in "50%". */
const contains = (text, wanted) => {
  if (wanted instanceof RegExp) return wanted.test(text);
  const part = tidy(wanted);
  for (let at = text.indexOf(part); at >= 0; at = text.indexOf(part, at + 1)) {
    if (!runsOn(text[at - 1], part[0]) && !runsOn(part.at(-1), text[at + part.length])) return true;
  }
  return false;
};

const equals = (text, wanted) =>
  wanted instanceof RegExp ? wanted.test(text) : text === tidy(wanted);

/** A name may go on with a remark: "Age *", "Age (required)", "Inbox, 2 unread". */
const startsWith = (text, wanted) =>
  text.startsWith(`${wanted}`) && /^ ?[*(,:]/.test(text.slice(`${wanted}`.length));

/** The elements that carry a name, by the strictest way of matching that finds any. */
const named = (elements, name, matchers = [equals, startsWith]) =>
  [
    ({ label }) => label && equals(tidy(label), name),
    ...matchers.map((matches) => (element) => namesOf(element).some((text) => matches(text, name))),
    ({ testID }) => testID === name,
  ]
    .map((fits) => elements.filter(fits))
    .find((found) => found.length > 0) ?? [];

const sharedDepth = (one, other) => one.path.filter((id, depth) => other.path[depth] === id).length;

const narrow = (elements, { within, role }) => {
  const groups = within && named(elements, within).map(({ id }) => id);
  if (groups?.length === 0) throw new Error(`Nothing is labelled "${within}"`);
  return elements
    .filter(({ path }) => !groups || groups.some((id) => path.includes(id)))
    .filter((element) => !role || element.role === role);
};

/** The elements whose text or accessible name holds `wanted`. */
export const findShown = (elements, wanted, where = {}) =>
  narrow(elements, where).filter((element) =>
    namesOf(element).some((text) => contains(text, wanted)),
  );

/** The one control of the given kinds with that name. It throws when there are none or several. */
export const findControl = (elements, kinds, name, where = {}) => {
  const controls = narrow(elements, where).filter(({ kind }) => kinds.includes(kind));
  let found = named(controls, name);
  if (where.near) {
    const anchors = named(elements, where.near, [equals, startsWith, contains]);
    if (anchors.length === 0) throw new Error(`"${where.near}" is not shown`);
    const closeness = found.map((control) =>
      Math.max(...anchors.map((anchor) => sharedDepth(anchor, control))),
    );
    found = found.filter((_, index) => closeness[index] === Math.max(...closeness));
  }
  if (where.nth !== undefined) found = [found.at(where.nth)].filter(Boolean);
  if (found.length === 0) throw new Error(`No ${kinds.join(' or ')} is named "${name}"`);
  if (found.length > 1) {
    throw new Error(`${found.length} controls are named "${name}": add near, within, role or nth`);
  }
  return found[0];
};

/** The screen in words, for a failure's message. Controls stand in brackets. */
export const describeScreen = (elements) =>
  elements
    .filter(({ kind }) => kind !== 'group')
    .map((element) => [element.kind, namesOf(element)[0]])
    .filter(([, name]) => name)
    .map(([kind, name]) => (kind === 'text' ? name : `[${name}]`))
    .slice(0, 200)
    .join(' | ');
