import { StyleSheet } from 'react-native';
import { space } from '../themes';

/** A style for each of the theme's spaces, which sets children that far apart. */
export const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
