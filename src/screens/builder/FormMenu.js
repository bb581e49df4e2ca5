import { useNavigation } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import MenuButton from '../../components/MenuButton';
import Sheet from '../../components/Sheet';
import { hasShortcuts } from '../../device/desk';
import useIsWide from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { toTab } from '../../navigation/places';
import NameSheet from './list/NameSheet';
import useFormActions from './list/useFormActions';
import PasteQuestionsSheet from './outline/PasteQuestionsSheet';
import ShortcutList from './ShortcutList';
import { useEditor } from './state/editorHooks';

/** The builder's actions on the form as a whole. */
const FormMenu = ({ form, opened, autosave }) => {
  const navigation = useNavigation();
  const editor = useEditor();
  const wide = useIsWide();
  const [sheet, setSheet] = useState(null);
  const isSaved = useSyncExternalStore(autosave.subscribe, autosave.getStatus).stage === 'saved';
  const close = () => setSheet(null);
  const actions = useFormActions(form, {
    stop: () => {
      autosave.cancel();
      return {
        ...editor.formNow(),
        revision: opened.revision,
        publishedVersion: opened.publishedVersion,
      };
    },
    leave: () => navigation.popTo(...toTab(form.projectId, 'Forms')),
  });

  const items = [
    {
      icon: 'content-paste',
      label: t('builder.pasteQuestions.title'),
      onPress: () => setSheet('paste'),
    },
    { icon: 'edit', label: t('common.rename'), onPress: () => setSheet('rename') },
    {
      icon: 'tune',
      label: t('builder.formSettings.title'),
      onPress: () => editor.show('settings'),
    },
    {
      icon: 'contacts',
      label: t('registers.builder.title'),
      onPress: () => editor.show('register'),
    },
    actions.history,
    // The export is made from the server's copy.
    isSaved && actions.export,
    hasShortcuts &&
      wide && {
        icon: 'keyboard',
        label: t('builder.shortcuts.title'),
        onPress: () => setSheet('shortcuts'),
      },
    actions.discard,
  ];

  return (
    <>
      <MenuButton name={t('builder.thisForm')} items={items} />
      {sheet === 'paste' && <PasteQuestionsSheet onClose={close} />}
      {sheet === 'shortcuts' && (
        <Sheet title={t('builder.shortcuts.title')} onClose={close}>
          <ShortcutList />
        </Sheet>
      )}
      {sheet === 'rename' && (
        <NameSheet
          title={t('common.rename')}
          initial={editor.getState().draft.name}
          onSubmit={(name) => editor.edit((draft) => ({ ...draft, name }))}
          onClose={close}
        />
      )}
    </>
  );
};

export default FormMenu;
