import { firstFree, slugOf } from '../../../domain/forms/keys.js';
import { choicesOf, listNamed } from '../../../domain/forms/lists.js';
import { outlineOf, pathNameOf } from '../../../domain/forms/outline.js';
import { entryOf } from '../../../domain/memoize.js';

// pyxform gives these names to elements of its own.
const CONVERTER_NAMES = ['data', 'meta', 'instanceID', 'instanceName', 'entity'];

/**
 * The name in the workbook of each field and section, as a Map from its outline node. That is its
 * key, or the name that it was imported under, unless pyxform would refuse that: two rows may share
 * a name only in different groups, and only while no formula has it among the `quotedKeys`.
 */
export const rowNamesFor = (form, quotedKeys) => {
  const { fields, sections, root } = outlineOf(form);
  const repeats = sections.filter(({ isRepeat }) => isRepeat);
  const counts = repeats
    .filter(({ section }) => !/^(\$\{[^}]*\})?$/.test(section.repeat.count ?? ''))
    .map((node) => `${pathNameOf(node)}_count`);
  const refused = new Set([...CONVERTER_NAMES, ...counts]);
  const holders = new Map((form.metadata ?? []).map(({ key }) => [key, [{ key, parent: root }]]));
  const nodes = [...new Set([...fields, ...repeats, ...sections])];
  const wanted = new Set(nodes.map(pathNameOf));

  const standsAlone = ({ key, isRepeat }) => isRepeat || quotedKeys.has(key);
  const mayHave = (node, name) =>
    !refused.has(name) &&
    (holders.get(name) ?? []).every(
      (other) => other.parent !== node.parent && !standsAlone(other) && !standsAlone(node),
    );
  const isTaken = (name) => refused.has(name) || holders.has(name) || wanted.has(name);
  return new Map(
    nodes.map((node) => {
      const name = mayHave(node, pathNameOf(node))
        ? pathNameOf(node)
        : firstFree(node.key, isTaken);
      entryOf(holders, name, () => []).push(node);
      return [node, name];
    }),
  );
};

// A converter would trim these, close them up, or take them for a reference.
const UNSAFE_IN_NAME = /^ | $| {2}|[^\S ]|\$\{|\p{C}/u;

/**
 * The choices whose stored value cannot be their name in a workbook, as a Map from value to name.
 * XLSForm splits a multiple choice at spaces. A value has one name throughout the form, so that two
 * questions can still be compared.
 */
export const choiceNamesFor = (form, isInWorkbook) => {
  const [all, unusable] = [new Set(), new Set()];
  for (const field of form.fields.filter(
    ({ list }) => !list || isInWorkbook(listNamed(form, list)),
  )) {
    for (const { value } of choicesOf(form, field)) {
      all.add(value);
      const isSplit = field.type === 'multiselect' && value.includes(' ');
      if (isSplit || UNSAFE_IN_NAME.test(value)) unusable.add(value);
    }
  }
  return new Map(
    [...unusable].map((value, index) => {
      const name = firstFree(slugOf(value, 60) || `option_${index + 1}`, (one) => all.has(one));
      all.add(name);
      return [value, name];
    }),
  );
};
