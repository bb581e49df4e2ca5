import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { useEditorState } from '../state/editorHooks';
import ItemEditor from './ItemEditor';

/** The selected item's settings, beside the outline. */
const ItemPane = () => {
  const id = useEditorState((state) => state.selectedId);
  return (
    <View role='region' aria-label={t('builder.settings')} style={styles.pane}>
      {id && <ItemEditor key={id} id={id} />}
    </View>
  );
};

const styles = StyleSheet.create({ pane: { flex: 1 } });

export default memo(ItemPane);
