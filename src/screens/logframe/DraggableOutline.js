import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { positionAfterDrag } from '../../../domain/logframe/tree';
import DragList from '../../components/DragList';
import { sizes, space, widths } from '../../themes';

/** The outline as one list. A dragged row moves among its siblings, and takes its subtree along. */
const DraggableOutline = ({ rows, header, renderRow, onMove }) => {
  // On a phone the list holds rows where a drag left them until their layout changes. A drop here
  // may leave some in place, so each drop gives the rows new keys.
  const [drops, setDrops] = useState(0);

  const drop = ({ from, to }) => {
    setDrops(drops + 1);
    const position = positionAfterDrag(rows, from, to);
    if (position !== rows[from].position) onMove(rows[from], position);
  };

  return (
    <DragList
      keyOf={({ id }) => `${id} ${drops}`}
      items={rows}
      renderRow={renderRow}
      onMove={drop}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: widths.list,
    alignSelf: 'center',
    paddingBottom: sizes.control + space.xxl,
  },
});

export default DraggableOutline;
