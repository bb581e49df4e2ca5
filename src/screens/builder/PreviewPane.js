import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { itemOf } from '../../../domain/forms/editing/items';
import ListDivider from '../../components/ListDivider';
import Sheet from '../../components/Sheet';
import useIsWide from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { colors } from '../../themes';
import FormPreview from '../fill/FormPreview';
import { useEditorState } from './state/editorHooks';

const Preview = memo(FormPreview);

const selectedKeyIn = ({ review: { draft }, selectedId }) => {
  const item =
    draft.items.find(({ section }) => section === selectedId) ?? itemOf(draft, selectedId);
  return item?.key;
};

/** The real fill screen for the draft, at the selected question. It gives way to typing. */
const PreviewPane = ({ onClose }) => {
  const wide = useIsWide();
  const form = useDeferredValue(
    useEditorState(({ review }) => review.form),
    null,
  );
  const focusKey = useDeferredValue(useEditorState(selectedKeyIn));
  const title = t('builder.preview.title');
  const content = form && <Preview form={form} focusKey={wide ? focusKey : undefined} />;

  return wide ? (
    <View role='region' aria-label={title} dataSet={{ ownKeys: true }} style={styles.pane}>
      <ListDivider title={t('builder.preview.storesNothing')} />
      {content}
    </View>
  ) : (
    <Sheet title={title} scroll={false} tall onClose={onClose}>
      {content}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  pane: { width: '28%', minWidth: 360, borderLeftWidth: 1, borderLeftColor: colors.divider },
});

export default PreviewPane;
