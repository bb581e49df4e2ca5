import Choice from '../../../components/Choice';
import Stack from '../../../components/Stack';
import { t } from '../../../i18n';
import { change } from '../state/commands';
import { useEditor, useSetting } from '../state/editorHooks';
import TextSetting from './TextSetting';

const FOR_SELECTS = ['minimal', 'likert'];
// XLSForm's words, of those that the fill screen follows. A section has no type.
const LOOKS = {
  text: ['multiline', 'numbers'],
  select: FOR_SELECTS,
  multiselect: FOR_SELECTS,
  section: ['table-list', 'field-list'],
};

/** How an item looks: tick boxes for the usual words, and a box for any other. */
const AppearanceInput = ({ id }) => {
  const editor = useEditor();
  const looks = LOOKS[useSetting(id, 'type') ?? 'section'] ?? [];
  const words = (useSetting(id, 'appearance') ?? '').split(/\s+/).filter(Boolean);
  const toggle = (word, checked) =>
    change(editor, id, {
      appearance: (checked ? [...words, word] : words.filter((other) => other !== word)).join(' '),
    });
  return (
    <Stack gap='sm'>
      {looks.map((word) => (
        <Choice
          key={word}
          label={t(`builder.looks.${word}`)}
          checked={words.includes(word)}
          onChange={(checked) => toggle(word, checked)}
        />
      ))}
      <TextSetting id={id} name='appearance' autoCapitalize='none' autoCorrect={false} />
    </Stack>
  );
};

export default AppearanceInput;
