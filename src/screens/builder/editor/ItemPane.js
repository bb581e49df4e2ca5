import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Text from '../../../components/Text';
import { hasShortcuts } from '../../../device/desk';
import { t } from '../../../i18n';
import { space } from '../../../themes';
import ShortcutList from '../ShortcutList';
import { useEditorState } from '../state/editorHooks';
import ItemEditor from './ItemEditor';

/** The selected item's settings, beside the outline. An empty form teaches the keys here. */
const ItemPane = () => {
  const id = useEditorState((state) => state.selectedId);
  return (
    <View role='region' aria-label={t('builder.settings')} style={styles.pane}>
      {id ? (
        <ItemEditor key={id} id={id} />
      ) : (
        hasShortcuts && (
          <ScrollView contentContainerStyle={styles.tips}>
            <Text variant='heading'>{t('builder.shortcuts.title')}</Text>
            <ShortcutList />
          </ScrollView>
        )
      )}
    </View>
  );
};

const styles = StyleSheet.create({ pane: { flex: 1 }, tips: { padding: space.xl, gap: space.lg } });

export default memo(ItemPane);
