import { useState } from 'react';
import { hasOwnOptions } from '../../../../domain/forms/editing/names';
import {
  setChoiceSource,
  shareOptions,
  takeOwnOptions,
} from '../../../../domain/forms/editing/choiceSources';
import { asCopiedOption } from '../../../../domain/forms/editing/structure';
import { toForm } from '../../../../domain/forms/editing/toForm';
import { outlineOf } from '../../../../domain/forms/outline';
import ChoiceSheet from '../../../components/ChoiceSheet';
import { nameOfEntry } from '../../../components/conditions/wording';
import { t } from '../../../i18n';
import { listFacts } from '../lists/listWording';
import { useEditor } from '../state/editorHooks';
import { numberedName, numberQuestions, optionName } from '../wording';
import { pasteOptions } from './optionCommands';

const OPTIONS_NAMED = 5;
const NAMING_TYPES = ['text', 'number', 'select', 'calculated'];

const words = (name, params) => t(`builder.source.${name}`, params);

/** Where a question's choices could come from. Each option's value is the action that takes it. */
const sourcesFor = (editor, id) => {
  const { draft } = editor.getState();
  const [form, item, numbers] = [toForm(draft), editor.item(id), numberQuestions(draft.items)];
  const editing =
    (change, ...rest) =>
    () =>
      editor.edit((current) => change(current, id, ...rest));
  const isWritten = (other) => hasOwnOptions(other) && other.options[0]?.value;
  const copying =
    ({ options }) =>
    () => {
      const problem = pasteOptions(editor, id, options.map(asCopiedOption));
      if (problem) editor.refuse(problem);
    };

  return [
    !hasOwnOptions(item) && { value: editing(takeOwnOptions), label: words('own') },
    ...outlineOf(form)
      .fields.filter(
        ({ key, field, repeat }) =>
          repeat && key && key !== item.key && NAMING_TYPES.includes(field.type),
      )
      .map(({ key, field, repeat }) => ({
        value: editing(setChoiceSource, {
          choicesFrom: editor.getState().named.names.link({ field: key }).field,
        }),
        label: words('rows', { rows: nameOfEntry(repeat.section), name: nameOfEntry(field) }),
      })),
    ...(form.lists ?? []).map(({ name }) => ({
      value: editing(setChoiceSource, { list: name }),
      label: words('list', { name }),
      hint: listFacts(form, name),
    })),
    isWritten(item) && {
      value: editing(shareOptions),
      label: words('share'),
      hint: words('shareHint'),
    },
    ...draft.items
      .filter((other) => other !== item && hasOwnOptions(item) && isWritten(other))
      .map((other) => ({
        value: copying(other),
        label: words('copy', { name: numberedName(other, numbers.get(other.id)) }),
        hint: other.options.slice(0, OPTIONS_NAMED).map(optionName).join(', '),
      })),
    { value: () => editor.show('lists'), label: words('newList') },
  ].filter(Boolean);
};

const SourceSheet = ({ id, onClose }) => {
  const editor = useEditor();
  const [options] = useState(() => sourcesFor(editor, id));
  return (
    <ChoiceSheet
      title={words('title')}
      options={options}
      onChange={(take) => take()}
      onClose={onClose}
    />
  );
};

export default SourceSheet;
