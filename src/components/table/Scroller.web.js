import { ScrollView, StyleSheet, View } from 'react-native';

/** Stays at the left edge of a `Scroller`. */
export const StuckLeft = ({ style, ...rest }) => <View style={[styles.left, style]} {...rest} />;

/** One box scrolls both ways, so that both its scroll bars stay in view. See Scroller.js. */
const Scroller = ({ ref, width, header, onMove, children }) => (
  <ScrollView
    ref={ref}
    style={styles.box}
    contentContainerStyle={{ width }}
    scrollEventThrottle={16}
    onScroll={({ nativeEvent: { contentOffset } }) =>
      onMove({ x: contentOffset.x, y: contentOffset.y })
    }
  >
    <View style={styles.top}>{header}</View>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  box: { overflowX: 'auto', overflowAnchor: 'none' },
  top: { position: 'sticky', top: 0, zIndex: 2 },
  left: { position: 'sticky', left: 0, zIndex: 1 },
});

export default Scroller;
