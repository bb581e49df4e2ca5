import { useState } from 'react';
import { filterOf, readFilter } from '../../../../domain/forms/editing/choiceSources';
import { outlineOf } from '../../../../domain/forms/outline';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import WithChoices from '../../../components/conditions/WithChoices';
import { nameOfEntry, UNFINISHED } from '../../../components/conditions/wording';
import Inline from '../../../components/Inline';
import SelectField from '../../../components/SelectField';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import { questionOptions } from '../calculations/recipeParts';
import FormulaSetting from '../editor/FormulaSetting';
import Part from '../editor/Part';
import { columnOptions, listFacts } from '../lists/listWording';
import RemovableRow from '../RemovableRow';
import SeveralField from '../SeveralField';
import { change } from '../state/commands';
import { useEditor, useScope, useSetting } from '../state/editorHooks';
import SourceSheet from './SourceSheet';

const words = (name, params) => t(`builder.source.${name}`, params);

/** Which of the choices are offered: those that match an earlier answer, or that meet a formula. */
const FilterEditor = ({ id, scope, columns }) => {
  const editor = useEditor();
  const filter = useSetting(id, 'filter');
  const questions = questionOptions(scope);
  const match = readFilter(filter);
  const isOffered = (options, wanted) => options.some(({ value }) => value === wanted);
  const isMatch =
    Boolean(match) && isOffered(columns, match.column) && isOffered(questions, match.field);
  const [wantsFormula, setWantsFormula] = useState(filter !== undefined && !isMatch);
  const update = (next) => change(editor, id, { filter: next });

  if (filter === undefined) {
    const parent = scope.questions.find(({ field }) => isOffered(columns, field.list));
    const likeliest = {
      column: parent?.field.list ?? columns.at(-1)?.value,
      field: parent?.key ?? questions[0]?.value,
    };
    const start = () => update(likeliest.column && likeliest.field ? filterOf(likeliest) : '');
    return (
      <Button kind='plain' compact icon='filter-list' title={words('narrow')} onPress={start} />
    );
  }
  const picker = (name, options) => (
    <SelectField
      label={words(name)}
      options={options}
      value={match[name]}
      onChange={(value) => update(filterOf({ ...match, [name]: value }))}
    />
  );
  return (
    <Part id={id} part='filter'>
      <RemovableRow label={words('offerAll')} onRemove={() => update(undefined)}>
        {isMatch && !wantsFormula ? (
          <Stack gap='sm'>
            {picker('column', columns)}
            {picker('field', questions)}
            <Button
              kind='plain'
              compact
              icon='functions'
              title={t('builder.formula.use')}
              onPress={() => setWantsFormula(true)}
            />
          </Stack>
        ) : (
          <FormulaSetting id={id} name='filter' label={words('filter')} readsList />
        )}
      </RemovableRow>
    </Part>
  );
};

/** The choices of a question that takes them from a shared list, or from the rows of a repeat. */
const ChoiceSourceEditor = ({ id }) => {
  const editor = useEditor();
  const scope = useScope(id);
  const [list, choicesFrom] = [useSetting(id, 'list'), useSetting(id, 'choicesFrom')];
  const [isChoosing, setChoosing] = useState(false);
  const { form, place } = scope;
  const [field, source] = [
    outlineOf(form).nodeOf(place.owner)?.field,
    outlineOf(form).nodeOf(choicesFrom),
  ];
  const columns = columnOptions(form, list);
  const named = (entry) => (entry ? nameOfEntry(entry) : UNFINISHED);

  const columnPicker = (name, usual) =>
    columns.length > 0 &&
    (field?.[name] || !columns.some(({ value }) => value === usual)) && (
      <SelectField
        label={words(name)}
        options={columns}
        value={field?.[name]}
        onChange={(column) => change(editor, id, { [name]: column })}
      />
    );
  return (
    <Part id={id} part='list' title={t('builder.options.title')}>
      <Card>
        <Text variant='strong'>
          {list
            ? words('list', { name: list })
            : words('rows', { rows: named(source?.repeat?.section), name: named(source?.field) })}
        </Text>
        {list ? <Text variant='small'>{listFacts(form, list)}</Text> : null}
      </Card>
      <Inline wrap gap='xs'>
        {list ? (
          <Button
            kind='plain'
            compact
            icon='table-chart'
            title={words('edit')}
            onPress={() => editor.show('lists', list)}
          />
        ) : null}
        <Button
          kind='plain'
          compact
          icon='swap-horiz'
          title={words('change')}
          onPress={() => setChoosing(true)}
        />
      </Inline>
      {columnPicker('valueColumn', 'name')}
      {columnPicker('labelColumn', 'label')}
      {list && field?.type === 'multiselect' && (
        <WithChoices form={form} field={field}>
          {(options) => (
            <SeveralField
              label={words('exclusive')}
              options={options}
              value={field.exclusiveOptions}
              onChange={(exclusiveOptions) => change(editor, id, { exclusiveOptions })}
            />
          )}
        </WithChoices>
      )}
      <FilterEditor {...{ id, scope, columns }} />
      {isChoosing && <SourceSheet id={id} onClose={() => setChoosing(false)} />}
    </Part>
  );
};

export default ChoiceSourceEditor;
