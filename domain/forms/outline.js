import { MAX_SECTION_DEPTH } from '../limits.js';
import { oncePerObject } from '../memoize.js';

/**
 * @typedef {object} OutlineNode The form itself, a section or a field, in its place in the tree.
 * @property {string} [key] Its key. The root has none.
 * @property {object} [field] The field, if it is one.
 * @property {object} [section] The section, if it is one.
 * @property {boolean} isRepeat Whether it is a section that is answered once for each row.
 * @property {OutlineNode} [parent] The section around it, or the root.
 * @property {OutlineNode[]} children What it holds, in the form's order.
 * @property {OutlineNode} [repeat] The nearest repeat around it.
 * @property {number} depth How many nodes stand above it.
 * @property {number} index The place in `form.fields` of the field, or of a section's first field.
 */

const nodeUnder = (parent, { field, section, index }) => ({
  key: (field ?? section)?.key,
  field,
  section,
  isRepeat: Boolean(section?.repeat),
  parent,
  children: [],
  repeat: parent?.isRepeat ? parent : parent?.repeat,
  depth: parent ? parent.depth + 1 : 0,
  index,
});

const firstByKey = (entries) => new Map(entries.map((entry) => [entry.key, entry]).reverse());

/**
 * A form's flat lists of fields and sections as a tree. It takes any draft: a section that is
 * missing, inside itself or nested too deep is passed over. A section with no fields has a node,
 * but is nobody's child.
 */
export const outlineOf = oncePerObject((form) => {
  const root = nodeUnder(undefined, { index: 0 });
  const definitions = firstByKey(form.sections ?? []);
  const sections = new Map();

  const openSection = (key, index) => {
    const unopened = new Set();
    let outer = key;
    while (definitions.has(outer) && !sections.has(outer) && !unopened.has(outer)) {
      unopened.add(outer);
      outer = definitions.get(outer).parent;
    }
    return [...unopened].reduceRight(
      (around, inner) => {
        const parent = around.depth < MAX_SECTION_DEPTH ? around : root;
        const node = nodeUnder(parent, { section: definitions.get(inner), index });
        if (index < form.fields.length) parent.children.push(node);
        sections.set(inner, node);
        return node;
      },
      sections.get(outer) ?? root,
    );
  };

  // A section that has no key yet must not collect the fields that have no section.
  definitions.delete(undefined);
  definitions.delete(null);
  const fields = form.fields.map((field, index) => {
    const node = nodeUnder(openSection(field.section, index), { field, index });
    node.parent.children.push(node);
    return node;
  });
  definitions.forEach((_, key) => openSection(key, fields.length));

  const fieldsByKey = firstByKey(fields);
  return {
    root,
    fields,
    sections: [...sections.values()],
    sectionOf: (key) => sections.get(key),
    /** A field and a plain section may share a key, which then means the field. */
    nodeOf: (key) => fieldsByKey.get(key) ?? sections.get(key),
  };
});

/** The repeats around a node, outermost first. */
export const repeatsAround = ({ repeat }) => (repeat ? [...repeatsAround(repeat), repeat] : []);

/** Whether `node` is `outer`, or stands inside it. */
export const isWithin = (node, outer) =>
  node === outer || (Boolean(node?.parent) && isWithin(node.parent, outer));

/** The fields and repeats whose answers share one map: that of the form, or of a repeat's row. */
export const membersOf = oncePerObject((node) =>
  node.children.flatMap((child) => (child.field || child.isRepeat ? child : membersOf(child))),
);

/** What a step of a path, as in `../age`, calls a node. */
export const pathNameOf = ({ key, field, section }) => (field ?? section)?.pathName ?? key;
