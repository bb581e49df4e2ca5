// What a keyboard and a browser window add to long work at a desk. A phone has neither.
const listenToNothing = () => () => {};

export const hasShortcuts = false;
export const focusAtEnd = (input) => input.focus();
export const focusAt = (input, at) => {
  input.focus();
  input.setSelection(at, at);
};
export const setWindowTitle = () => {};
export const setWindowLanguage = () => {};
export const focusPage = listenToNothing;
export const onShortcut = listenToNothing;
export const onPasteOfLines = listenToNothing;
export const onWindowBack = listenToNothing;
export const onWindowClose = listenToNothing;
