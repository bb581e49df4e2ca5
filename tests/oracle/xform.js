import { isWithin, outlineOf, repeatsAround } from '../../domain/forms/outline.js';
import { conditionToFormula } from '../../domain/formulas/conditionToFormula.js';

const escaped = (text) => text.replace(/[&<"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

const tag = (name, attributes, ...content) => {
  const written = Object.entries(attributes).filter(([, value]) => value);
  return `<${name}${written.map(([key, value]) => ` ${key}="${escaped(value)}"`).join('')}>${content.flat().join('')}</${name}>`;
};

const absolute = (node) => (node.parent ? `${absolute(node.parent)}/${node.key}` : '/data');

/** As pyxform does it: relative inside a repeat that both stand in, and otherwise absolute. */
const pathBetween = (owner, target) => {
  const shared = repeatsAround(target).findLast((repeat) => isWithin(owner.parent, repeat));
  if (!shared) return absolute(target);
  return `current()${'/..'.repeat(owner.depth - shared.depth)}${absolute(target).slice(absolute(shared).length)}`;
};

const DATA_TYPES = { number: 'int', date: 'date' };
const CONTROLS = { select: 'select1', multiselect: 'select' };

/** A form of texts, whole numbers, dates, selects with options and calculations, as an XForm. */
export const xformOf = (form) => {
  const { root, fields, sections, nodeOf } = outlineOf(form);
  const xpath = (owner, formula) =>
    formula?.replace(/\$\{(\w+)\}/g, (_, key) => ` ${pathBetween(owner, nodeOf(key))}`);
  const test = (owner, condition, options) =>
    condition && xpath(owner, conditionToFormula(condition, form, options));

  const instance = (node) =>
    tag(node.key, node.isRepeat ? { 'jr:template': ' ' } : {}, node.children.map(instance));
  const bind = (node) => {
    const { type, showIf, required, formula, checks } = node.field ?? node.section;
    return tag('bind', {
      nodeset: absolute(node),
      type: DATA_TYPES[type],
      relevant: test(node, showIf),
      required: required && 'true()',
      calculate: xpath(node, formula),
      constraint: test(node, checks?.[0].rule, { self: node.key, isCheck: true }),
    });
  };
  const control = (node) => {
    const { field, section, children } = node;
    const ref = absolute(node);
    if (field?.type === 'calculated') return '';
    const item = (value) => tag('item', {}, tag('label', {}, value), tag('value', {}, value));
    if (field)
      return tag(CONTROLS[field.type] ?? 'input', { ref }, (field.options ?? []).map(item));
    const inside = children.map(control);
    const repeat = { nodeset: ref, 'jr:count': xpath(node, section.repeat?.count) };
    return tag('group', { ref }, node.isRepeat ? tag('repeat', repeat, inside) : inside);
  };

  const data = tag('data', { id: 'test' }, root.children.map(instance));
  const model = tag('model', {}, tag('instance', {}, data), [...sections, ...fields].map(bind));
  const namespaces = {
    xmlns: 'http://www.w3.org/2002/xforms',
    'xmlns:h': 'http://www.w3.org/1999/xhtml',
    'xmlns:jr': 'http://openrosa.org/javarosa',
  };
  return tag(
    'h:html',
    namespaces,
    tag('h:head', {}, tag('h:title', {}, 'Test'), model),
    tag('h:body', {}, root.children.map(control)),
  );
};
