import { createContext, useContext, useState } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';

const OffsetContext = createContext(0);

/** Stays at the left edge of a `Scroller`. */
export const StuckLeft = ({ style, ...rest }) => {
  const transform = [{ translateX: useContext(OffsetContext) }];
  return <Animated.View style={[styles.left, style, { transform }]} {...rest} />;
};

/** Scrolls content of this `width` both ways, under its `header`. `onMove` gets `x`, `y` or both. */
const Scroller = ({ ref, width, header, onMove, children }) => {
  const [x] = useState(() => new Animated.Value(0));
  const follow = Animated.event([{ nativeEvent: { contentOffset: { x } } }], {
    useNativeDriver: true,
    listener: ({ nativeEvent }) => onMove({ x: nativeEvent.contentOffset.x }),
  });
  return (
    <OffsetContext value={x}>
      <Animated.ScrollView horizontal bounces={false} onScroll={follow}>
        <View style={{ width }}>
          {header}
          <ScrollView
            ref={ref}
            onScroll={({ nativeEvent }) => onMove({ y: nativeEvent.contentOffset.y })}
          >
            {children}
          </ScrollView>
        </View>
      </Animated.ScrollView>
    </OffsetContext>
  );
};

const styles = StyleSheet.create({ left: { zIndex: 1 } });

export default Scroller;
