import { memo, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { indexOfItem } from '../../../../domain/forms/editing/items';
import { moveItem } from '../../../../domain/forms/editing/structure';
import DragList from '../../../components/DragList';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import Inline from '../../../components/Inline';
import SearchBox from '../../../components/SearchBox';
import { t } from '../../../i18n';
import { space } from '../../../themes';
import { useEditor } from '../state/editorHooks';
import AddButtons from './AddButtons';
import FirstSteps from './FirstSteps';
import LiveRow from './LiveRow';
import useOutlineRows from './useOutlineRows';

const ROW_HEIGHT = 64;

/** Scrolls the list, when the selected row changes or moves, just enough to show that row. */
const useRevealedRow = (index, height) => {
  const list = useRef(null);
  const view = useRef({ top: 0, height: 0 });
  useEffect(() => {
    const { top, height: seen } = view.current;
    if (index < 0 || seen === 0) return;
    const offset = Math.min(index * height, Math.max(top, (index + 1) * height - seen));
    if (offset !== top) list.current?.scrollToOffset({ offset, animated: false });
  }, [index, height]);
  return {
    ref: list,
    onScrollOffsetChange: (top) => Object.assign(view.current, { top }),
    onContainerLayout: ({ layout }) => Object.assign(view.current, { height: layout.height }),
  };
};

/** The form's sections and questions in order, to search, select and rearrange. */
const Outline = () => {
  const editor = useEditor();
  const { rows, selectedId, search, toggle, all } = useOutlineRows();
  // Rows of one known height let the list jump anywhere in a long form.
  const height = Math.ceil(ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale));
  const scrolling = useRevealedRow(
    rows.findIndex(({ id }) => id === selectedId),
    height,
  );
  const { searching } = search;

  const renderRow = useCallback(
    (row, handle) => (
      <LiveRow {...row} height={height} handle={searching ? null : handle} onToggle={toggle} />
    ),
    [height, searching, toggle],
  );

  const move = ({ from, to }) => {
    const next = rows[to > from ? to + 1 : to];
    editor.edit((draft) =>
      moveItem(draft, rows[from].id, next ? indexOfItem(draft, next.id) : draft.items.length),
    );
  };

  if (rows.length === 0 && !searching) return <FirstSteps />;
  return (
    <View role='region' aria-label={t('builder.outline.title')} style={styles.outline}>
      <Inline gap='xs' style={styles.top}>
        <SearchBox
          label={t('builder.outline.search')}
          dataSet={{ ownKeys: true }}
          value={search.query}
          onChangeText={search.setQuery}
          style={styles.outline}
        />
        {all && (
          <IconButton
            icon={all.areCollapsed ? 'unfold-more' : 'unfold-less'}
            label={t(
              all.areCollapsed ? 'builder.outline.expandAll' : 'builder.outline.collapseAll',
            )}
            onPress={all.toggle}
          />
        )}
      </Inline>
      <DragList
        items={rows}
        renderRow={renderRow}
        onMove={move}
        getItemLayout={(_, index) => ({ length: height, offset: height * index, index })}
        initialNumToRender={10}
        maxToRenderPerBatch={6}
        windowSize={3}
        ListEmptyComponent={<EmptyState icon='search-off' text={t('common.noMatches')} />}
        {...scrolling}
      />
      <AddButtons />
    </View>
  );
};

const styles = StyleSheet.create({ outline: { flex: 1 }, top: { padding: space.sm } });

export default memo(Outline);
