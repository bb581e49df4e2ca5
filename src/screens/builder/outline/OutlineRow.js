import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isQuestion } from '../../../../domain/forms/editing/items';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import useIsWide from '../../../hooks/useIsWide';
import { t } from '../../../i18n';
import { colors, space } from '../../../themes';
import { useEditor, useEditorState } from '../state/editorHooks';
import { nameOf, numberedName, TYPE_ICONS, typeName } from '../wording';
import ItemMenu from './ItemMenu';

const INDENT = 10;
const DEEPEST_SHOWN = 5;

const factsOf = (item, size) =>
  [
    isQuestion(item) ? typeName(item.type) : t('builder.questionCount', { count: size }),
    item.repeat && t('builder.outline.repeats'),
    item.lostCondition && t('xlsform.mark.short'),
    item.required &&
      item.type !== 'note' &&
      item.type !== 'calculated' &&
      t('builder.outline.required'),
    item.showIf && t('builder.outline.conditional'),
  ]
    .filter(Boolean)
    .join(' · ');

/** A question, which has a `number`, or a section heading, which has a `size`, inside `depth` sections. */
const OutlineRow = ({ item, number, size, depth, isCollapsed, height, handle, onToggle }) => {
  const editor = useEditor();
  const wide = useIsWide();
  const { id } = item;
  const isSelected = useEditorState(({ selectedId }) => wide && selectedId === id);
  const hasProblem = useEditorState(({ review }) => review.problemsById.has(id));

  const edges = Array.from(
    { length: Math.min(depth, DEEPEST_SHOWN) },
    (_, level) => level * INDENT,
  );
  const title = numberedName(item, number);
  const facts = factsOf(item, size);
  const icon = hasProblem ? 'error' : (TYPE_ICONS[item.type] ?? (item.repeat && 'repeat'));
  return (
    <View
      style={[
        styles.row,
        { height, paddingLeft: Math.max(0, edges.length - 1) * INDENT },
        !number && styles.heading,
        isSelected && styles.selected,
      ]}
    >
      {handle ?? <View style={styles.margin} />}
      <Touchable
        label={[title, facts, hasProblem && t('builder.outline.hasProblem')]
          .filter(Boolean)
          .join(', ')}
        aria-current={isSelected}
        onPress={() => editor.select(id, wide ? { part: 'label' } : null)}
        style={styles.main}
      >
        <Text
          variant={number ? 'small' : 'heading'}
          numberOfLines={number ? 2 : 1}
          style={styles.text}
        >
          {title}
        </Text>
        <View style={styles.facts}>
          {icon && <Icon name={icon} size={16} color={hasProblem ? colors.error : colors.muted} />}
          <Text variant='caption' color={hasProblem ? 'error' : 'muted'} numberOfLines={1}>
            {facts}
          </Text>
        </View>
      </Touchable>
      {!number && (
        <IconButton
          icon={isCollapsed ? 'expand-more' : 'expand-less'}
          label={t(`builder.outline.${isCollapsed ? 'expand' : 'collapse'}`, { name: title })}
          aria-expanded={!isCollapsed}
          onPress={() => onToggle(id)}
        />
      )}
      <ItemMenu id={id} name={nameOf(item)} isSection={!number} />
      {edges.map((left) => (
        <View key={left} style={[styles.sectionEdge, { left }]} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  heading: { backgroundColor: colors.card },
  selected: { backgroundColor: colors.quietTint, boxShadow: `inset 0 0 0 2px ${colors.ink}` },
  sectionEdge: {
    position: 'absolute',
    top: 0,
    bottom: -1,
    width: space.xs,
    backgroundColor: colors.band,
  },
  margin: { width: space.lg },
  main: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  text: { textAlign: 'left' },
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});

export default memo(OutlineRow);
