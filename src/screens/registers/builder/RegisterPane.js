import { useState } from 'react';
import { changeSettings } from '../../../../domain/forms/editing/items';
import { outlineOf } from '../../../../domain/forms/outline';
import { keysIn } from '../../../../domain/formulas/references';
import { labelFormulaOf, setRegisterUse, USES } from '../../../../domain/registers/editing';
import { usesOf } from '../../../../domain/registers/effects';
import { ENTRY_FORMULAS } from '../../../../domain/registers/entryProblems';
import { createRegister, projectRegisters } from '../../../api/registers';
import Button from '../../../components/Button';
import Choice from '../../../components/Choice';
import FormulaBox from '../../../components/formulas/FormulaBox';
import Notice from '../../../components/Notice';
import ReadState from '../../../components/ReadState';
import SelectField from '../../../components/SelectField';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formProblemText } from '../../../i18n/formProblemText';
import useRead from '../../../redux/useRead';
import useWrite from '../../../redux/useWrite';
import NameSheet from '../../builder/list/NameSheet';
import Pane from '../../builder/Pane';
import SeveralField from '../../builder/SeveralField';
import { useEditor, useEditorState, useForm } from '../../builder/state/editorHooks';
import { words } from '../wording';
import PropertiesRead from './PropertiesRead';
import SavedAnswers, { savableOptions } from './SavedAnswers';

const NO_PROPERTIES = [];

/** What names an entry and, for an imported form, any formula that says more than "this answer". */
const EntryFormulas = ({ use }) => {
  const editor = useEditor();
  const form = useForm();
  const entry = useEditorState(({ draft, named }) => named.names.spell(draft.settings.entry));
  const isJoined = (formula) =>
    formula === labelFormulaOf(keysIn(formula)) && keysIn(formula).every(outlineOf(form).nodeOf);
  const [written] = useState(() =>
    ENTRY_FORMULAS.filter((name) => entry[name] && (name.endsWith('If') || !isJoined(entry[name]))),
  );
  const changing = (changes) => (draft) =>
    changeSettings(draft, { entry: { ...entry, ...changes } }, editor.getState().named.names);
  return (
    <>
      {!written.includes('labelFormula') && (use === 'adds' || Boolean(entry.labelFormula)) && (
        <SeveralField
          label={words('builder.labelFormula')}
          options={savableOptions(form)}
          value={keysIn(entry.labelFormula ?? '')}
          onChange={(keys) => editor.edit(changing({ labelFormula: labelFormulaOf(keys) }))}
        />
      )}
      {written.map((name) => (
        <FormulaBox
          key={name}
          form={form}
          label={words(`builder.${name}`)}
          value={entry[name] ?? ''}
          onChange={(text) => editor.type(name, changing({ [name]: text }))}
        />
      ))}
    </>
  );
};

const kindOfUse = ({ entry }) => {
  if (!entry) return 'ticks';
  return entry.idFormula === undefined ? 'adds' : 'about';
};

const RegisterSettings = ({ registers }) => {
  const { projectId } = useProject();
  const editor = useEditor();
  const form = useForm();
  const create = useWrite(createRegister);
  const problems = useEditorState(({ review }) => review.problems);
  const [isAdding, setAdding] = useState(false);

  const key = usesOf(form)[0]?.register;
  // An imported form's register is made when the form is published.
  const isToCome = key && !registers.some((one) => one.key === key);
  const offered = isToCome
    ? [...registers, { key, name: key, properties: NO_PROPERTIES }]
    : registers;
  const withKey = (wanted) => offered.find((one) => one.key === wanted);
  const [register, use] = [withKey(key), kindOfUse(form)];
  const setUse = (next, how = next?.entryCount > 0 ? 'about' : 'adds') =>
    editor.edit((draft) => setRegisterUse(draft, next, how, editor.publishedKeys));

  return (
    <>
      <Stack gap='xs'>
        <SelectField
          label={words('builder.register')}
          options={[
            { value: null, label: words('builder.none') },
            ...offered.map((one) => ({ value: one.key, label: one.name })),
          ]}
          value={key ?? null}
          onChange={(wanted) => setUse(withKey(wanted))}
        />
        <Button
          kind='plain'
          compact
          icon='add'
          title={words('new')}
          onPress={() => setAdding(true)}
        />
      </Stack>
      {register && (
        <Stack gap='xs' role='radiogroup' aria-label={words('builder.use')}>
          {USES.map((one) => (
            <Choice
              key={one}
              role='radio'
              label={words(`builder.uses.${one}`)}
              hint={words(`builder.uses.${one}Hint`)}
              checked={one === use}
              onChange={() => one !== use && setUse(register, one)}
            />
          ))}
        </Stack>
      )}
      {problems
        .filter(
          ({ part, params }) => ['entry', 'saveTo'].includes(part) && params?.at === undefined,
        )
        .map((problem) => (
          <Notice
            key={`${problem.code} ${problem.key}`}
            tone='error'
            text={formProblemText(problem)}
          />
        ))}
      {register && form.entry && (
        <>
          <EntryFormulas key={`${key} ${use}`} use={use} />
          <SavedAnswers register={register} isUpdate={use === 'about'} />
        </>
      )}
      {register?.id && <PropertiesRead register={register} />}
      {isAdding && (
        <NameSheet
          title={words('new')}
          label={words('name')}
          action={t('common.create')}
          onSubmit={async (name) => setUse((await create({ projectId, name })).data)}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
};

/** The builder's pane in which a form is made to add to a register, or to be about its entries. */
const RegisterPane = () => {
  const read = useRead(projectRegisters, { projectId: useProject().projectId });
  return (
    <Pane title={words('builder.title')}>
      <Text color='muted'>{words('builder.about')}</Text>
      <ReadState read={read}>{(registers) => <RegisterSettings registers={registers} />}</ReadState>
    </Pane>
  );
};

export default RegisterPane;
