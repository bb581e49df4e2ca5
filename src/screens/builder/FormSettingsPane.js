import { useState } from 'react';
import { changeSettings } from '../../../domain/forms/editing/items';
import { scopeIn } from '../../../domain/forms/editing/scope';
import { firstFree } from '../../../domain/forms/keys';
import { outlineOf } from '../../../domain/forms/outline';
import { keysIn, referenceTo } from '../../../domain/formulas/references';
import Button from '../../components/Button';
import Choice from '../../components/Choice';
import FormulaBox from '../../components/formulas/FormulaBox';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { t } from '../../i18n';
import { questionOptions } from './calculations/recipeParts';
import Pane from './Pane';
import SeveralField from './SeveralField';
import { useEditor, useEditorState, useForm } from './state/editorHooks';

const SOURCES = ['start', 'end', 'today', 'username'];

const words = (name, params) => t(`builder.formSettings.${name}`, params);
const joining = (keys) =>
  keys.length > 1
    ? `concat(${keys.map(referenceTo).join(", ', ', ")})`
    : keys.map(referenceTo).join('');

/** What a record is called, and what formulas can read about it. */
const FormSettingsPane = () => {
  const editor = useEditor();
  const form = useForm();
  const recordName = useEditorState(({ draft, named }) =>
    named.names.spell(draft.settings.recordName ?? ''),
  );
  const [wantsFormula, setWantsFormula] = useState(false);
  const changing = (changes) => (draft) =>
    changeSettings(draft, changes, editor.getState().named.names);
  const isJoined =
    recordName === joining(keysIn(recordName)) && keysIn(recordName).every(outlineOf(form).nodeOf);

  const { metadata = [] } = form;
  const unused = SOURCES.filter((source) => !metadata.some((entry) => entry.source === source));
  const entries = [
    ...metadata,
    ...unused.map((source) => ({ key: firstFree(source, outlineOf(form).nodeOf), source })),
  ];
  const rankOf = ({ source }) => [...SOURCES, source].indexOf(source);
  const toggle = (entry, checked) =>
    editor.edit(
      changing({
        metadata: checked ? [...metadata, entry] : metadata.filter((other) => other !== entry),
      }),
    );

  return (
    <Pane title={words('title')}>
      <Text color='muted'>{words('recordNameHelp')}</Text>
      {isJoined && !wantsFormula ? (
        <Stack gap='xs'>
          <SeveralField
            label={words('recordName')}
            options={questionOptions(scopeIn(form))}
            value={keysIn(recordName)}
            onChange={(keys) => editor.edit(changing({ recordName: joining(keys) }))}
          />
          <Button
            kind='plain'
            compact
            icon='functions'
            title={t('builder.formula.use')}
            onPress={() => setWantsFormula(true)}
          />
        </Stack>
      ) : (
        <FormulaBox
          form={form}
          label={words('recordName')}
          value={recordName}
          onChange={(text) => {
            setWantsFormula(true);
            editor.type('recordName', changing({ recordName: text }));
          }}
        />
      )}
      <Text color='muted'>{words('metadataHelp')}</Text>
      <Stack gap='xs'>
        {entries
          .sort((one, other) => rankOf(one) - rankOf(other))
          .map((entry) => (
            <Choice
              key={entry.key}
              label={
                SOURCES.includes(entry.source)
                  ? words(`sources.${entry.source}`)
                  : words('alwaysBlank', entry)
              }
              hint={referenceTo(entry.key)}
              checked={metadata.includes(entry)}
              onChange={(checked) => toggle(entry, checked)}
            />
          ))}
      </Stack>
    </Pane>
  );
};

export default FormSettingsPane;
