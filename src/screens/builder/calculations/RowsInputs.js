import { ROW_MEASURES } from '../../../../domain/forms/editing/recipes';
import { membersOf, outlineOf } from '../../../../domain/forms/outline';
import ConditionEditor from '../../../components/conditions/ConditionEditor';
import { pickerOption } from '../../../components/conditions/wording';
import Notice from '../../../components/Notice';
import SelectField from '../../../components/SelectField';
import { wordedOptions } from '../wording';
import { MissingPicker, questionOptions, RoundingPicker, words } from './recipeParts';

const RowsInputs = ({ recipe, scope: { form, place, repeats }, update }) => {
  const { rows, measure, field, where } = recipe;
  const repeat = rows ? outlineOf(form).sectionOf(rows) : undefined;
  if (repeats.length === 0) return <Notice text={words('rows.noRepeats')} />;
  return (
    <>
      <SelectField
        label={words('rows.rows')}
        options={repeats.map(pickerOption)}
        value={rows}
        onChange={(key) => update({ rows: key, field: undefined, where: undefined })}
      />
      <SelectField
        label={words('rows.measure')}
        options={wordedOptions('recipes.rows.measures', ROW_MEASURES)}
        value={measure}
        onChange={(chosen) => update({ measure: chosen })}
      />
      {repeat && measure !== 'count' && (
        <SelectField
          label={words('rows.field')}
          options={questionOptions(
            { form, questions: membersOf(repeat).filter((node) => node.field) },
            ['number'],
          )}
          value={field}
          onChange={(key) => update({ field: key })}
        />
      )}
      {repeat && (
        <ConditionEditor
          form={form}
          scope={{ ...place, repeat: rows }}
          value={where}
          startTitle={words('rows.where')}
          sentence={null}
          onChange={(condition, input) => update({ where: condition }, input)}
        />
      )}
      {measure !== 'count' && <MissingPicker {...{ recipe, update }} skip='row' />}
      {measure === 'mean' && <RoundingPicker {...{ recipe, update }} />}
    </>
  );
};

export default RowsInputs;
