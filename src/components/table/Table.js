import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useLastingActions from '../../hooks/useLastingActions';
import { HEADER_HEIGHT, ROW_HEIGHT, TICK_WIDTH } from './layout';
import Scroller from './Scroller';
import TableHeader from './TableHeader';
import TableRow from './TableRow';

/**
 * @typedef {object} TableColumn
 * @property {string} id Unique in its table.
 * @property {string} title Its heading.
 * @property {string} [note] A line below its heading.
 * @property {(row: object) => string} text What a row holds there.
 * @property {(row: object) => object} [render] Draws a cell that is more than text.
 * @property {number} [width] In pixels.
 * @property {boolean} [isNumeric] Aligns it right.
 * @property {string} [sortKey] Lets a tap on its heading sort by this key, then by `-key`.
 * @property {() => void} [onFilter] Gives its heading a filter button.
 */

const USUAL_WIDTH = 160;
// What is drawn reaches one step beyond the view, and is renewed after each step of scrolling.
const STEP = { x: USUAL_WIDTH, y: 4 * ROW_HEIGHT };
const SCROLL_BAR_WIDTH = 18;
const ROWS_BEFORE_END = 15;

const placeColumns = (columns, start) => {
  let right = start;
  return columns.map(({ width = USUAL_WIDTH, ...column }) => {
    const left = right;
    right += width;
    // With a place of its own, a cell is not laid out again when its neighbours come and go.
    const box = left === start ? { width } : { position: 'absolute', left, width };
    return { ...column, width, left, right, box };
  });
};

/**
 * A table of any width and length that fills its parent. Its header and first column stay in view,
 * and only the cells in view are drawn. `selection` is `{ has, toggle, toggleAll, isAll }`. The row
 * with `currentKey` is marked and kept in view. A new `listKey` takes it back to the top.
 */
const Table = ({ label, rows, rowKey, columns, sort, currentKey, selection, listKey, ...on }) => {
  const screen = useWindowDimensions();
  const [size, setSize] = useState(screen);
  const [stepX, setStepX] = useState(0);
  const [stepY, setStepY] = useState(0);
  const scroller = useRef();
  const offset = useRef({ x: 0, y: 0 });
  const actions = useLastingActions({
    sort: (next) => on.onSort(next),
    open: (row) => on.onPressRow(row),
    toggle: (row) => selection.toggle(row),
    toggleAll: () => selection.toggleAll(),
  });
  const onMove = (moved) => {
    const { x, y } = Object.assign(offset.current, moved);
    setStepX(Math.floor(x / STEP.x));
    setStepY(Math.floor(y / STEP.y));
  };

  const indent = selection ? TICK_WIDTH : 0;
  const placed = useMemo(() => placeColumns(columns, indent), [columns, indent]);
  const inView = useMemo(() => {
    const [first, ...others] = placed;
    const [from, to] = [(stepX - 1) * STEP.x + first.right, (stepX + 2) * STEP.x + size.width];
    const shown = others.filter(({ left, right }) => right > from && left < to);
    return { first, shown };
  }, [placed, stepX, size.width]);
  const start = Math.max(0, ((stepY - 1) * STEP.y) / ROW_HEIGHT);
  const end = Math.ceil(((stepY + 2) * STEP.y + size.height) / ROW_HEIGHT);

  const reachEnd = useEffectEvent(() => on.onEndReached?.());
  const isNearEnd = end + ROWS_BEFORE_END >= rows.length;
  useEffect(() => {
    if (isNearEnd) reachEnd();
  }, [isNearEnd, rows]);

  const scrollDownTo = useEffectEvent((y) =>
    scroller.current.scrollTo({ x: offset.current.x, y, animated: false }),
  );
  useEffect(() => {
    if (offset.current.y > 0) scrollDownTo(0);
  }, [listKey]);
  const current =
    currentKey === undefined ? -1 : rows.findIndex((row) => rowKey(row) === currentKey);
  useEffect(() => {
    const top = current * ROW_HEIGHT;
    const lowest = top + 2 * ROW_HEIGHT + HEADER_HEIGHT - size.height;
    if (current >= 0) scrollDownTo(Math.min(top, Math.max(offset.current.y, lowest)));
  }, [current, size.height]);

  const width = Math.max(placed.at(-1).right, size.width - SCROLL_BAR_WIDTH);
  return (
    <View
      role='table'
      aria-label={label}
      aria-rowcount={rows.length + 1}
      style={styles.frame}
      // A page that is covered by another has no size.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      <Scroller
        ref={scroller}
        {...{ width, onMove }}
        header={
          <TableHeader
            {...{ ...inView, sort, actions }}
            isTicked={selection && Boolean(selection.isAll)}
          />
        }
      >
        <View style={{ height: rows.length * ROW_HEIGHT }}>
          {rows.slice(start, end).map((row, at) => (
            <TableRow
              key={rowKey(row)}
              {...{ ...inView, row, actions }}
              index={start + at}
              isCurrent={start + at === current}
              isTicked={selection && Boolean(selection.has(row))}
              opens={Boolean(on.onPressRow)}
            />
          ))}
        </View>
      </Scroller>
    </View>
  );
};

const styles = StyleSheet.create({ frame: { flex: 1, minWidth: 0 } });

export default Table;
