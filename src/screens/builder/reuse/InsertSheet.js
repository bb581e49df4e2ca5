import { useState } from 'react';
import { ScrollView } from 'react-native';
import { addReadySection, READY_SECTIONS } from '../../../../domain/forms/editing/readySections';
import ListDivider from '../../../components/ListDivider';
import Row from '../../../components/Row';
import Sheet from '../../../components/Sheet';
import { toastError } from '../../../components/toast';
import { afterModalCloses } from '../../../device/modals';
import useIsWide from '../../../hooks/useIsWide';
import { currentLanguage, t } from '../../../i18n';
import SheetOfLists from '../lists/SheetOfLists';
import PasteQuestionsSheet from '../outline/PasteQuestionsSheet';
import { add } from '../state/commands';
import { useEditor } from '../state/editorHooks';
import useInsert from '../state/useInsert';
import CopySheet from './CopySheet';

const SHEETS = { lists: SheetOfLists, copy: CopySheet, paste: PasteQuestionsSheet };
const BLANKS = {
  repeat: { kind: 'section', repeat: {} },
  calculation: { type: 'calculated', recipe: {} },
};
const ICONS = {
  repeat: 'repeat',
  calculation: 'calculate',
  lists: 'account-tree',
  copy: 'content-copy',
  paste: 'content-paste',
  roster: 'groups',
  foodConsumption: 'restaurant',
  coping: 'no-meals',
  muac: 'child-care',
  drinkingWater: 'water-drop',
};

/** Everything that can be added to a form apart from a plain question or section. */
const InsertSheet = ({ onClose }) => {
  const editor = useEditor();
  const wide = useIsWide();
  const insert = useInsert();
  const [chosen, setChosen] = useState();
  const Next = SHEETS[chosen];
  if (Next) return <Next onClose={onClose} />;

  const addBlank = (name) => {
    onClose();
    afterModalCloses(() =>
      add(editor, wide ? editor.getState().selectedId : undefined, BLANKS[name]),
    );
  };
  const addReady = (name) => {
    onClose();
    try {
      insert(addReadySection, { name, code: currentLanguage() });
    } catch (error) {
      toastError(error);
    }
  };
  const rowsFor = (names, onPress) =>
    names.map((name) => (
      <Row
        key={name}
        icon={ICONS[name]}
        title={t(`builder.insert.${name}.title`)}
        subtitle={t(`builder.insert.${name}.about`)}
        onPress={() => onPress(name)}
      />
    ));
  return (
    <Sheet title={t('builder.insert.title')} scroll={false} onClose={onClose}>
      <ScrollView>
        {rowsFor(Object.keys(BLANKS), addBlank)}
        {rowsFor(Object.keys(SHEETS), setChosen)}
        <ListDivider title={t('builder.insert.ready')} />
        {rowsFor(READY_SECTIONS, addReady)}
      </ScrollView>
    </Sheet>
  );
};

export default InsertSheet;
