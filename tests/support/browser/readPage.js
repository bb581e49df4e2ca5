/**
 * Lists what the top sheet, or else the focused screen, shows (see journey/find.js).
 * It runs inside the page, so it can use nothing from outside its own body.
 */
export const readPage = () => {
  const PRESSABLE = /^(button|link|tab|radio|checkbox|switch|menuitem|option)$/;
  const nodes = [];
  const elements = [];

  const kindOf = (node, role) => {
    if (node.matches('select')) return 'select';
    if (PRESSABLE.test(role) || node.matches('button, a, [type=checkbox]')) return 'button';
    if (node.matches('input, textarea')) return 'input';
    const holdsText = [...node.childNodes].some(
      (child) => child instanceof Text && child.data.trim(),
    );
    return holdsText || node.matches('[dir=auto]') ? 'text' : 'group';
  };

  const visit = (node, above) => {
    if (node.ariaHidden === 'true' || node.matches('script, noscript, style')) return [];
    const { display, visibility } = getComputedStyle(node);
    if (display === 'none' || visibility === 'hidden') return [];
    const id = nodes.push(node) - 1;
    const path = [...above, id];
    const role = node.role ?? undefined;
    const kind = kindOf(node, role);
    const label = node.ariaLabel ?? node.alt;
    const element = { id, path, kind, role, label, testID: node.dataset?.testid, texts: [] };
    if (kind !== 'group' || label || element.testID) elements.push(element);

    element.disabled = node.disabled || node.readOnly || node.ariaDisabled === 'true';
    const state = node.ariaChecked ?? node.ariaSelected;
    if (state) element.checked = state === 'true';
    if (kind === 'input') element.value = node.value;
    if (kind === 'select') element.value = node.selectedOptions[0]?.label;
    if (kind === 'input' || kind === 'select') return [];

    const isLeaf = kind === 'text' || node.children.length === 0;
    const texts = isLeaf
      ? [node.textContent]
      : [...node.children].flatMap((child) => visit(child, path));
    if (kind !== 'group') element.texts = texts;
    return texts;
  };

  visit([...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body, []);
  window.journeyNodes = nodes;
  return JSON.stringify(elements);
};

/** Moves every list down by most of a screen, and back to the top from its end. */
export const scrollPage = () =>
  window.journeyNodes
    ?.filter((node) => node.scrollHeight > node.clientHeight)
    .filter((node) => getComputedStyle(node).overflowY === 'auto')
    .forEach((node) => {
      const atEnd = node.scrollTop + node.clientHeight >= node.scrollHeight - 1;
      node.scrollTop = atEnd ? 0 : node.scrollTop + node.clientHeight * 0.8;
    });

/** Waits for the writes that the app has begun. A test can reload sooner than any person could. */
export const finishStoring = async () => {
  const outcome = (request, event) =>
    new Promise((resolve) => {
      request.addEventListener(event, () => resolve(request.result));
    });
  // redux-persist takes one timer tick for each slice before it writes.
  for (let tick = 0; tick < 5; tick += 1) {
    await new Promise((resolve) => {
      setTimeout(resolve, 4);
    });
  }
  for (const { name } of await indexedDB.databases()) {
    const database = await outcome(indexedDB.open(name), 'success');
    // A transaction starts only after the earlier ones on its stores have ended.
    await outcome(database.transaction(database.objectStoreNames, 'readwrite'), 'complete');
    database.close();
  }
};
