import { StyleSheet } from 'react-native';
import Inline from '../../components/Inline';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { t } from '../../i18n';
import { colors, sizes, space } from '../../themes';
import { useEditor, useEditorState } from './state/editorHooks';
import { wordedOptions } from './wording';

/** Switches between a form's questions, lists, languages and register, on a wide screen. */
const ViewTabs = () => {
  const editor = useEditor();
  const view = useEditorState((state) => state.view);
  const views = [
    ...wordedOptions('views', ['questions', 'lists', 'languages']),
    { value: 'register', label: t('registers.builder.title') },
  ];
  return (
    <Inline gap='xs' role='tablist' style={styles.tabs}>
      {views.map(({ value, label }) => (
        <Touchable
          key={value}
          role='tab'
          aria-selected={value === view}
          onPress={() => editor.show(value)}
          style={[styles.tab, value === view && styles.chosen]}
        >
          <Text variant='strong' color={value === view ? 'ink' : 'muted'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
};

const styles = StyleSheet.create({
  tabs: { marginRight: space.md },
  tab: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderBottomWidth: 3,
    borderBottomColor: colors.page,
  },
  chosen: { borderBottomColor: colors.ink },
});

export default ViewTabs;
