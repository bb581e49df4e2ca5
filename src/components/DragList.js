import { useCallback, useMemo, useRef, useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors, sizes } from '../themes';
import Icon from './Icon';

const keyOf = ({ key }) => key;

// A drop counts only once its spring has come to rest, which the default takes seconds to do.
const QUICK_SPRING = { mass: 0.2, stiffness: 600, damping: 22, energyThreshold: 0.001 };

// A row must reach the edge to scroll the list, or lifting one that is near it would move it.
const SCROLLING_EDGE = 4;
const FEWEST_ROWS_ON_SCREEN = 4;

/** The handle stays the same element, so that a memoised row is not redrawn for it. */
const DragRow = ({ item, drag, isActive, renderRow }) => {
  const handle = useMemo(
    () => (
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID='drag-handle'
        delayPressIn={0}
        onPressIn={drag}
        style={styles.handle}
      >
        <Icon name='drag-indicator' color={colors.muted} />
      </Pressable>
    ),
    [drag],
  );
  return <View style={isActive && styles.lifted}>{renderRow(item, handle)}</View>;
};

/**
 * A FlatList whose rows are reordered by dragging. `renderRow(item, handle)` places the handle,
 * and `onMove({ from, to })` gets the row's old and new index. Dragging needs a pointer, so offer
 * moves in a menu too. Import this only from screens that load on demand: its libraries are large.
 */
const DragList = ({ items, renderRow, onMove, windowSize = 21, ...list }) => {
  // A drop may leave rows where they were. The library forgets a drag only when its keys change,
  // and a phone holds a row where the drag left it until its layout does, so a drop renews all keys.
  const [drops, setDrops] = useState(0);
  const data = useMemo(
    () => items.map((item) => ({ key: `${item.id} ${drops}`, item })),
    [items, drops],
  );
  // New rows end a drag with no `onDragEnd`, so a drag counts only for the rows that it began on.
  const [draggedIn, setDraggedIn] = useState(null);

  // A lifted row is drawn from its old place, so the list must keep as many screens as it has gone.
  const liftedFrom = useRef();
  const [screensGone, setScreensGone] = useState(0);
  const lift = (index) => {
    liftedFrom.current = index;
    setDraggedIn(data);
  };
  const pass = (index) =>
    setScreensGone(Math.floor(Math.abs(index - liftedFrom.current) / FEWEST_ROWS_ON_SCREEN));
  const drop = ({ from, to }) => {
    setDraggedIn(null);
    setScreensGone(0);
    if (from === to) return;
    setDrops(drops + 1);
    onMove({ from, to });
  };

  const renderItem = useCallback(
    ({ item: { item }, drag, isActive }) => <DragRow {...{ item, drag, isActive, renderRow }} />,
    [renderRow],
  );

  return (
    <GestureHandlerRootView style={styles.fill}>
      <DraggableFlatList
        data={data}
        keyExtractor={keyOf}
        renderItem={renderItem}
        onDragBegin={lift}
        onPlaceholderIndexChange={pass}
        windowSize={Math.max(windowSize, 2 * screensGone + 1)}
        onDragEnd={drop}
        // Until a row is lifted, a swipe must be left to scroll the list.
        activationDistance={draggedIn === data ? 1 : 20}
        animationConfig={QUICK_SPRING}
        autoscrollThreshold={SCROLLING_EDGE}
        keyboardShouldPersistTaps='handled'
        containerStyle={styles.fill}
        {...list}
      />
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lifted: { backgroundColor: colors.page, boxShadow: `0 2px 8px ${colors.scrim}` },
  handle: {
    width: sizes.target,
    minHeight: sizes.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    ...Platform.select({ web: { cursor: 'grab', touchAction: 'none' } }),
  },
});

export default DragList;
