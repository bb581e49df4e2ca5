import { useMemo, useState } from 'react';
import { removeRepeatedOptions } from '../../../../domain/forms/editing/options';
import { repeatsIn } from '../../../../domain/forms/values';
import Button from '../../../components/Button';
import Choice from '../../../components/Choice';
import useIsWide from '../../../hooks/useIsWide';
import { t } from '../../../i18n';
import Part from '../editor/Part';
import { useEditor, useSetting } from '../state/editorHooks';
import OptionActions from './OptionActions';
import OptionPager from './OptionPager';
import OptionRow from './OptionRow';
import PasteOptionsSheet from './PasteOptionsSheet';
import useOptionPage, { PAGE_SIZE } from './useOptionPage';

const NO_OPTIONS = [];

const OptionsEditor = ({ id }) => {
  const editor = useEditor();
  const options = useSetting(id, 'options') ?? NO_OPTIONS;
  const mayExclude = useSetting(id, 'type') === 'multiselect';
  const page = useOptionPage(options);
  const [focusedId, setFocusedId] = useState(null);
  const [pasted, setPasted] = useState(null);
  // A phone needs the whole width for the label.
  const wide = useIsWide();
  const [showsValue, setShowsValue] = useState(false);
  // The row that Enter has just added is no mistake yet.
  const ignoredCode = options.some((row) => row.id === focusedId) && 'blankOption';
  const repeats = useMemo(
    () => new Set(repeatsIn(options.map(({ value }) => value.trim()).filter(Boolean))),
    [options],
  );

  return (
    <Part id={id} part='options' title={t('builder.options.title')} ignoredCode={ignoredCode}>
      {(options.length > PAGE_SIZE || page.start > 0 || page.query !== '') && (
        <OptionPager page={page} />
      )}
      {page.shown.map(({ row, number }) => (
        <OptionRow
          key={row.id}
          onPasteTable={setPasted}
          onFocusChange={setFocusedId}
          {...{ id, row, number, mayExclude, showsValue }}
          isRepeat={repeats.has(row.value.trim())}
        />
      ))}
      <OptionActions id={id} onPaste={setPasted} />
      {!wide && (
        <Choice
          label={t('builder.options.showValues')}
          checked={showsValue}
          onChange={setShowsValue}
        />
      )}
      {pasted !== null && (
        <PasteOptionsSheet id={id} pasted={pasted} onClose={() => setPasted(null)} />
      )}
      {repeats.size > 0 && (
        <Button
          kind='outlined'
          compact
          title={t('builder.options.removeRepeats')}
          onPress={() => editor.edit((draft) => removeRepeatedOptions(draft, id))}
        />
      )}
    </Part>
  );
};

export default OptionsEditor;
