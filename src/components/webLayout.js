import { Platform, StyleSheet } from 'react-native';

/** Styles that spare a browser work on every keystroke, and change nothing on a phone. */
export const { plainColumn, inFlow } = StyleSheet.create({
  // For a view whose children only follow one another at full width, with no `gap`, `flex` or
  // `alignSelf`. The children of nested flex boxes are all measured again.
  plainColumn: { ...Platform.select({ web: { display: 'block' } }) },
  // For what holds no absolute child. Each positioned element is painted and hit-tested apart.
  inFlow: { ...Platform.select({ web: { position: 'static', zIndex: 'auto' } }) },
});
