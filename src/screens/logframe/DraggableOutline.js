import { StyleSheet } from 'react-native';
import { positionAfterDrag } from '../../../domain/logframe/tree';
import DragList from '../../components/DragList';
import { sizes, space, widths } from '../../themes';

/** The outline as one list. A dragged row moves among its siblings, and takes its subtree along. */
const DraggableOutline = ({ rows, header, renderRow, onMove }) => {
  const drop = ({ from, to }) => {
    const position = positionAfterDrag(rows, from, to);
    if (position !== rows[from].position) onMove(rows[from], position);
  };

  return (
    <DragList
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
