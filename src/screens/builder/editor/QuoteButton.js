import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { allowRichText, changeItem, isQuestion } from '../../../../domain/forms/editing/items';
import { namesIn } from '../../../../domain/forms/editing/names';
import { scopeIn } from '../../../../domain/forms/editing/scope';
import { escapeRichText } from '../../../../domain/forms/richText';
import { referenceTo } from '../../../../domain/formulas/references';
import ChoiceSheet from '../../../components/ChoiceSheet';
import { pickerOption } from '../../../components/conditions/wording';
import IconButton from '../../../components/IconButton';
import { t } from '../../../i18n';
import { colors } from '../../../themes';
import { useEditor, useEditorState } from '../state/editorHooks';

/** Puts an answer into the text called `name`, at the `cursor`. */
const QuoteButton = ({ id, name, cursor }) => {
  const editor = useEditor();
  const [options, setOptions] = useState(null);
  const isRowTitle = name === 'rowTitle';
  const hasEarlier = useEditorState(
    ({ layout }) => layout.find((item) => item.id === id || isQuestion(item))?.id !== id,
  );
  if (!hasEarlier && !isRowTitle) return null;

  const open = () => {
    const { key, kind } = editor.item(id);
    const own = kind === 'section' ? { section: key } : { owner: key };
    const { questions } = scopeIn(
      editor.formNow(),
      isRowTitle ? { repeat: key } : { ...own, earlierOnly: true },
    );
    setOptions(questions.filter(({ field }) => field.type !== 'photo').map(pickerOption));
  };
  const insert = (key) =>
    editor.edit((draft) => {
      const { richText, [name]: linked = '' } = editor.item(id);
      const text = namesIn(draft.items).spell(linked);
      const halves = [text.slice(0, cursor), text.slice(cursor)];
      const [before, after] = richText || isRowTitle ? halves : halves.map(escapeRichText);
      const gap = /[^\s([“'’]$/.test(before) ? ' ' : '';
      return changeItem(isRowTitle ? draft : allowRichText(draft, id), id, {
        [name]: before + gap + referenceTo(key) + after,
      });
    });

  return (
    <>
      <IconButton
        icon='data-object'
        label={t(`builder.quote.${name}`)}
        color={colors.muted}
        onPress={open}
        style={styles.button}
      />
      {options && (
        <ChoiceSheet
          title={t('builder.quote.title')}
          options={options}
          onChange={insert}
          onClose={() => setOptions(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ button: { alignSelf: 'flex-end' } });

export default memo(QuoteButton);
