import { Platform, StyleSheet } from 'react-native';

/**
 * The style of a view whose children only follow one another at full width, with no `gap`, `flex`
 * or `alignSelf`. A browser measures the children of nested flex boxes again on every keystroke.
 */
export const { plainColumn } = StyleSheet.create({
  plainColumn: { ...Platform.select({ web: { display: 'block' } }) },
});
