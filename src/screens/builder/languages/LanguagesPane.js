import { useState } from 'react';
import {
  addLanguages,
  isLanguageInFile,
  makeFirstLanguage,
  removeLanguage,
  renameLanguage,
} from '../../../../domain/forms/editing/languages';
import { translateReadyTexts } from '../../../../domain/forms/editing/readySections';
import Button from '../../../components/Button';
import Chips from '../../../components/Chips';
import EmptyState from '../../../components/EmptyState';
import Inline from '../../../components/Inline';
import MenuButton from '../../../components/MenuButton';
import { t } from '../../../i18n';
import Pane from '../Pane';
import { useEditor, useEditorState } from '../state/editorHooks';
import LanguageSheet from './LanguageSheet';
import TranslationList from './TranslationList';

const NONE = [];

const words = (name, params) => t(`builder.languages.${name}`, params);

/** The form's languages, and the translation of its texts into one of them. */
const LanguagesPane = () => {
  const editor = useEditor();
  const languages = useEditorState(({ draft }) => draft.settings.languages ?? NONE);
  const wanted = useEditorState((state) => state.language);
  const [first, ...others] = languages;
  const language = others.includes(wanted) ? wanted : others[0];
  const [sheet, setSheet] = useState(null);

  const edit = (change, shown = language) => {
    editor.edit(change, { language: shown });
    editor.reviewNow();
  };
  const add = () =>
    setSheet({
      title: words('add'),
      action: t('common.add'),
      onSubmit: (names) =>
        edit((draft) => translateReadyTexts(addLanguages(draft, names)), names.at(-1)),
    });
  const renaming = (name) => ({
    icon: 'edit',
    label: words('rename', { name }),
    onPress: () =>
      setSheet({
        title: words('rename', { name }),
        initial: name,
        onSubmit: ([to]) =>
          edit((draft) => renameLanguage(draft, name, to), name === language ? to : language),
      }),
  });
  // A column of a list's file keeps its name until the list is replaced.
  const isMovable = !isLanguageInFile(editor.getState().draft, language);
  const items = [
    isMovable && renaming(language),
    renaming(first),
    isMovable && {
      icon: 'looks-one',
      label: words('makeFirst', { name: language }),
      onPress: () => edit((draft) => makeFirstLanguage(draft, language), first),
    },
    {
      icon: 'delete',
      danger: true,
      label: words('remove', { name: language }),
      onPress: () => edit((draft) => removeLanguage(draft, language)),
    },
  ];

  return (
    <>
      {language ? (
        <TranslationList key={language} first={first} language={language}>
          <Inline wrap>
            <Chips
              label={words('translateInto')}
              options={others.map((name) => ({ value: name, label: name }))}
              value={language}
              onChange={(name) => editor.set({ language: name })}
            />
            <MenuButton name={language} items={items} />
            <Button kind='plain' compact icon='add' title={words('add')} onPress={add} />
          </Inline>
        </TranslationList>
      ) : (
        <Pane title={t('builder.views.languages')}>
          <EmptyState icon='translate' text={words('about')}>
            <Button kind='outlined' icon='add' title={words('add')} onPress={add} />
          </EmptyState>
        </Pane>
      )}
      {sheet && <LanguageSheet {...sheet} taken={languages} onClose={() => setSheet(null)} />}
    </>
  );
};

export default LanguagesPane;
