import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { JSDOM } from 'jsdom';

// ODK's own engine, which tests and benchmarks compare ours with. It expects a browser's DOM, and
// a CommonJS module's globals to load its WebAssembly.

const { window } = new JSDOM();
const DOM = [
  'DOMParser',
  'XMLSerializer',
  'Node',
  'Element',
  'Document',
  'XMLDocument',
  'Attr',
  'Text',
  'XPathResult',
  'document',
];
Object.assign(globalThis, Object.fromEntries(DOM.map((name) => [name, window[name]])), {
  require: createRequire(import.meta.url),
  __dirname: path.dirname(fileURLToPath(import.meta.url)),
});

const { loadForm } = await import('@getodk/xforms-engine');

/** Loads an XForm, with its CSV `files` by name. Gives a function that opens a new record of it. */
export const loadInOdk = async (xform, files = {}) => {
  const fetchFormAttachment = async ({ href }) => {
    const content = files[path.basename(href)];
    return new Response(content, {
      status: content ? 200 : 404,
      headers: { 'content-type': 'text/csv' },
    });
  };
  const form = await loadForm(xform, { fetchFormAttachment });
  if (form.status === 'failure') throw form.error;
  return () => form.createInstance().root;
};

const nameOf = (node) => node.currentState.reference.split('/').at(-1);
const isRepeat = (node) => node.nodeType.startsWith('repeat-range');

/** The questions and repeats of a record or a row, by name, with groups opened up. */
export const membersInOdk = (node) =>
  new Map(
    node.currentState.children.flatMap((child) =>
      child.currentState.children && !isRepeat(child)
        ? [...membersInOdk(child)]
        : [[nameOf(child), child]],
    ),
  );

/** Gives one question an answer in our format, if it shows and can be changed. */
export const answerInOdk = (node, value) => {
  if (!node.currentState.relevant || node.currentState.readonly) return;
  if (node.nodeType === 'select') node.selectValues([value].flat());
  else if (node.nodeType === 'trigger') node.setValue(true);
  else if (node.valueType === 'geopoint')
    node.setValue(`${value.lat} ${value.lng} 0 ${value.accuracyM}`);
  else node.setValue?.(String(value));
};

/** Types answers in the form's order, adding rows as it goes. */
export const fillInOdk = (row, answers) => {
  for (const [name, node] of membersInOdk(row)) {
    const value = answers[name];
    if (isRepeat(node)) {
      const rows = value ?? [];
      const missing = rows.length - node.currentState.children.length;
      if (missing > 0) node.addInstances?.(undefined, missing);
      if (missing < 0) node.removeInstances?.(rows.length, -missing);
      node.currentState.children.forEach((inner, index) => fillInOdk(inner, rows[index] ?? {}));
    } else if (value !== undefined) answerInOdk(node, value);
  }
};

/** `{ values, invalid }`: each answer that shows, as text by its path, and the paths that break a rule. */
export const readFromOdk = (root) => {
  const found = { values: {}, invalid: [] };
  const visit = (row, prefix) =>
    membersInOdk(row).forEach((node, name) => {
      const { relevant, children, instanceValue } = node.currentState;
      if (!relevant || name === 'instanceID') return;
      if (isRepeat(node))
        children.forEach((inner, index) => visit(inner, `${prefix}${name}/${index}/`));
      else {
        if (instanceValue !== '') found.values[prefix + name] = instanceValue;
        if (node.validationState.violation) found.invalid.push(prefix + name);
      }
    });
  visit(root, '');
  return found;
};
