/** The kind of device, 'ios', 'android' or 'computer', if the web app runs outside a browser's tab. */
export const installedOn = () => {
  // Safari on a Mac has this flag too, but no touch screen.
  if (navigator.standalone && navigator.maxTouchPoints > 0) return 'ios';
  if (!window.matchMedia('(display-mode: standalone)').matches) return undefined;
  return /Android/.test(navigator.userAgent) ? 'android' : 'computer';
};
