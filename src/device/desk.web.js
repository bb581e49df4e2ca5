// Inputs stop their events from bubbling, so these listen on the way down.
const listen = (target, type, listener) => {
  target.addEventListener(type, listener, true);
  return () => target.removeEventListener(type, listener, true);
};

/** Digits go by their place on the keyboard, since Shift and layouts change what they type. */
const nameOf = ({ ctrlKey, metaKey, altKey, shiftKey, code = '', key = '' }) =>
  [
    (ctrlKey || metaKey) && 'Ctrl',
    altKey && 'Alt',
    shiftKey && 'Shift',
    /^Digit(\d)$/.exec(code)?.[1] ?? (key.length === 1 ? key.toUpperCase() : key),
  ]
    .filter(Boolean)
    .join('+');

// The focus leaves a dialog when the control that had it goes, so any open dialog counts.
const hasOwnKeys = (target) =>
  target.closest('[data-own-keys]') ?? document.querySelector('[aria-modal]');

export const hasShortcuts = true;

/** Puts the cursor at an offset in an input's text. */
export const focusAt = (input, at) => {
  input.focus();
  input.setSelectionRange(at, at);
};

/** A browser would put the cursor before the text. */
export const focusAtEnd = (input) => focusAt(input, input.value.length);

const isInView = (node) =>
  node?.isConnected && node !== document.body && !node.closest('[aria-hidden=true]');

const lastFocusUnder = new WeakMap();

/**
 * Brings the focus to a page that has come into view, unless something in view has it: to where it
 * was when the page was left, or else to its heading. Returns a function to call on leaving.
 */
export const focusPage = (heading) => {
  // The Tab key passes a heading by, and a ring would make it look like a control.
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  if (!isInView(document.activeElement)) {
    const last = lastFocusUnder.get(heading);
    (isInView(last) ? last : heading).focus({ preventScroll: true });
  }
  return listen(document, 'focusin', ({ target }) => {
    if (isInView(heading) && target.closest('#root')) lastFocusUnder.set(heading, target);
  });
};

/**
 * Runs `actions['Ctrl+Shift+Z']` and the like, except in dialogs and in views with
 * `dataSet={{ ownKeys: true }}`. Returns a function that stops.
 */
export const onShortcut = (actions, { repeats = true } = {}) =>
  listen(window, 'keydown', (event) => {
    const name = nameOf(event);
    if (!Object.hasOwn(actions, name) || hasOwnKeys(event.target)) return;
    event.preventDefault();
    event.stopPropagation();
    if (repeats || !event.repeat) actions[name]();
  });

/** Offers `take` the lines or columns pasted into an input. If it returns true, the input gets none. */
export const onPasteOfLines = (input, take) =>
  listen(input, 'paste', (event) => {
    const text = event.clipboardData.getData('text/plain');
    if (/[\t\r\n]/.test(text.trim()) && take(text)) event.preventDefault();
  });

/** Has the browser ask before it closes or reloads the page, when `shouldAsk()` is true. */
export const onWindowClose = (shouldAsk) =>
  listen(window, 'beforeunload', (event) => {
    if (shouldAsk()) event.preventDefault();
  });

const backTakers = [];

// Older browsers have no `navigation`, and there Back always leaves the page.
window.navigation?.addEventListener('navigate', (event) => {
  const isUsersStep = event.navigationType === 'traverse' && event.userInitiated;
  if (!isUsersStep || !event.cancelable || backTakers.length === 0) return;
  event.preventDefault();
  backTakers.at(-1)();
});

/** Has the browser's Back run `take` and stay on the page. The latest caller comes first. */
export const onWindowBack = (take) => {
  backTakers.push(take);
  return () => {
    backTakers.splice(backTakers.indexOf(take), 1);
  };
};

export const setWindowTitle = (title) => {
  document.title = title;
};

/** Screen readers choose their voice by this, and browsers whether to offer a translation. */
export const setWindowLanguage = (language, direction) => {
  document.documentElement.lang = language;
  document.documentElement.dir = direction;
};
