import { memo, useCallback, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { indexOfItem } from '../../../../domain/forms/editing/items';
import ListDivider from '../../../components/ListDivider';
import Sheet from '../../../components/Sheet';
import useIsWide from '../../../hooks/useIsWide';
import { t } from '../../../i18n';
import { colors } from '../../../themes';
import FormPreview from '../../fill/FormPreview';
import { useEditor, useEditorState } from '../state/editorHooks';
import WhyHidden from './WhyHidden';

const Preview = memo(FormPreview);

/** A calculation is not shown, so the preview goes to a question before it, where its answers are given. */
const focusKeyIn = ({ review: { draft }, selectedId }) => {
  const index = indexOfItem(draft, selectedId);
  const selected = draft.items[index];
  const isStandIn = ({ section, type, showIf }) =>
    section === selected.section && type !== 'calculated' && !showIf;
  const standIn =
    selected?.type === 'calculated' &&
    !selected.showIf &&
    draft.items.slice(0, index).reverse().find(isStandIn);
  return (standIn || selected)?.key.trim();
};

/** The real fill screen for the draft, at the selected question. It gives way to typing. */
const PreviewPane = ({ onClose }) => {
  const editor = useEditor();
  const wide = useIsWide();
  const form = useDeferredValue(
    useEditorState(({ review }) => review.form),
    null,
  );
  const focusKey = useDeferredValue(useEditorState(focusKeyIn));
  const isTranslating = useEditorState(({ view }) => view === 'languages');
  const wanted = useEditorState((state) => state.language);
  const [first, ...others] = form?.languages ?? [];
  const language = isTranslating ? (others.find((name) => name === wanted) ?? others[0]) : first;
  const [initialAnswers] = useState(() => editor.getState().trial?.filling.draft());
  const onTrial = useCallback((trial) => editor.set({ trial, isPreviewing: true }), [editor]);
  useEffect(() => () => editor.set({ isPreviewing: false }), [editor]);
  const renderHidden = useCallback(
    ({ filling, path }) => (
      <WhyHidden key={focusKey} {...{ form, filling, path }} hiddenKey={focusKey} />
    ),
    [form, focusKey],
  );
  const title = t('builder.preview.title');
  const content = form && (
    <Preview {...{ form, focusKey, language, initialAnswers, onTrial, renderHidden }} />
  );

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
