// What a keyboard and a browser window add to long work at a desk. A phone has neither.
const listenToNothing = () => () => {};

export const hasShortcuts = false;
export const focusAtEnd = (input) => input.focus();
export const onShortcut = listenToNothing;
export const onPasteOfLines = listenToNothing;
export const onWindowClose = listenToNothing;
