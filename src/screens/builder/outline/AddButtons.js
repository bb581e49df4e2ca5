import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Inline from '../../../components/Inline';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import useIsWide from '../../../hooks/useIsWide';
import { t } from '../../../i18n';
import { colors, sizes, space } from '../../../themes';
import InsertSheet from '../reuse/InsertSheet';
import { add, addQuestion } from '../state/commands';
import { useEditor } from '../state/editorHooks';

/** Adds to the form after the selected item or, on a phone, at the end. A phone's footer adds questions. */
const AddButtons = () => {
  const editor = useEditor();
  const wide = useIsWide();
  const [inserting, setInserting] = useState(false);
  const afterId = () => (wide ? editor.getState().selectedId : undefined);
  const actions = [
    {
      icon: 'playlist-add',
      title: t('builder.addSection'),
      onPress: () => add(editor, afterId(), { kind: 'section' }),
    },
    { icon: 'library-add', title: t('builder.insert.open'), onPress: () => setInserting(true) },
  ];
  const views = Object.entries({ lists: 'table-chart', languages: 'translate' }).map(
    ([view, icon]) => ({
      icon,
      title: t(`builder.views.${view}`),
      onPress: () => editor.show(view),
    }),
  );

  return (
    <Inline wrap={wide} gap='xs' style={[styles.bar, wide && styles.roomy]}>
      {wide && (
        <Button
          kind='outlined'
          compact
          icon='add'
          title={t('builder.addQuestion')}
          onPress={() => addQuestion(editor, afterId())}
          style={styles.whole}
        />
      )}
      {wide
        ? actions.map((action) => (
            <Button key={action.icon} kind='plain' compact {...action} style={styles.share} />
          ))
        : [...actions, ...views].map(({ icon, title, onPress }) => (
            <Touchable
              key={icon}
              label={title}
              onPress={onPress}
              style={[styles.share, styles.stacked]}
            >
              <Icon name={icon} size={22} />
              <Text variant='caption' style={styles.caption}>
                {title}
              </Text>
            </Touchable>
          ))}
      {inserting && <InsertSheet onClose={() => setInserting(false)} />}
    </Inline>
  );
};

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  roomy: { paddingHorizontal: space.sm, paddingTop: space.sm, rowGap: 0 },
  whole: { width: '100%' },
  share: { flexGrow: 1, flexShrink: 1 },
  stacked: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: { textAlign: 'center' },
});

export default AddButtons;
