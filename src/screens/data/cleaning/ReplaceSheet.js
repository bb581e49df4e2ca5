import { useState } from 'react';
import { pathText } from '../../../../domain/answers/paths';
import { isBlank } from '../../../../domain/answers/values';
import { choicesOf } from '../../../../domain/forms/lists';
import { outlineOf } from '../../../../domain/forms/outline';
import { entryOf } from '../../../../domain/memoize';
import { editSubmission } from '../../../api/data';
import Button from '../../../components/Button';
import Choice from '../../../components/Choice';
import ValueInput from '../../../components/conditions/ValueInput';
import Notice from '../../../components/Notice';
import SelectField from '../../../components/SelectField';
import Sheet from '../../../components/Sheet';
import { toast } from '../../../components/toast';
import { t } from '../../../i18n';
import { answerProblemText } from '../../../i18n/answerProblemText';
import { errorText } from '../../../i18n/errorText';
import ReasonSheet from '../../review/ReasonSheet';
import useEachRecord from './useEachRecord';

const isReplaceable = (field) =>
  field && !field.readOnly && !['calculated', 'gps', 'photo'].includes(field.type);

/** One edit for each record, however many of its rows are ticked. */
const editsFor = (chosen, key, value, reason) => {
  const edits = new Map();
  for (const { id, revision, path } of chosen) {
    const { answers } = entryOf(edits, id, () => ({ id, revision, reason, answers: {} }));
    answers[pathText([...path, key])] = value;
  }
  return [...edits.values()];
};

const whyUnchanged = ({ arg, data, error }) => {
  if (!error) return data.revision === arg.revision && t('data.replace.noEffect');
  const [[path, problem] = []] = Object.entries(error.problems ?? {});
  return problem ? `${path.split('/').pop()}: ${answerProblemText(problem)}` : errorText(error);
};

const NewAnswer = ({ form, field, value, onChange }) => {
  const label = t('data.replace.value');
  if (field.type !== 'multiselect')
    return <ValueInput {...{ form, field, label, value, onChange }} type={field.type} />;
  const others = (choice) => (value ?? []).filter((chosen) => chosen !== choice.value);
  return choicesOf(form, field).map((choice) => (
    <Choice
      key={choice.value}
      label={choice.label}
      checked={value?.includes(choice.value)}
      onChange={(checked) => onChange([...others(choice), ...(checked ? [choice.value] : [])])}
    />
  ));
};

const Report = ({ changed, causes, onClose }) => (
  <Sheet
    title={t('data.replace.done', { count: changed })}
    onClose={onClose}
    footer={<Button title={t('common.done')} onPress={onClose} />}
  >
    {[...new Set(causes)].map((cause) => (
      <Notice
        key={cause}
        tone='warning'
        text={t('data.replace.left', {
          cause,
          count: causes.filter((one) => one === cause).length,
        })}
      />
    ))}
  </Sheet>
);

/** Gives one question the same answer in all the ticked rows. Those that it could not change stay ticked. */
const ReplaceSheet = ({ form, table, ticks, onClose }) => {
  const { send, progress } = useEachRecord();
  const [key, setKey] = useState();
  const [value, setValue] = useState();
  const [clears, setClears] = useState(false);
  const [report, setReport] = useState(null);
  const fieldOf = (wanted) => outlineOf(form).nodeOf(wanted)?.field;
  const questions = table.columns
    .filter((column) => !column.part && !column.option && isReplaceable(fieldOf(column.key)))
    .map((column) => ({ value: column.key, label: column.label }));

  const replace = async (reason) => {
    if (!key || (!clears && isBlank(value))) throw new Error(t('data.replace.needed'));
    const outcomes = await send(
      editSubmission,
      editsFor(ticks.chosen, key, clears ? null : value, reason),
    );
    const left = outcomes.filter(whyUnchanged);
    const changed = outcomes.length - left.length;
    if (left.length === 0) toast(t('data.replace.done', { count: changed }));
    setReport({ changed, causes: left.map(whyUnchanged) });
    ticks.keepOnly(left.map(({ arg }) => arg.id));
  };
  if (report) return <Report {...report} onClose={onClose} />;

  return (
    <ReasonSheet
      title={t('data.replace.title')}
      action={
        progress
          ? t('data.progress', progress)
          : t('data.replace.action', { count: ticks.chosen.length })
      }
      hint={t('data.edit.hint')}
      autoFocus={false}
      onGiven={replace}
      onClose={onClose}
    >
      <SelectField
        label={t('data.replace.question')}
        options={questions}
        value={key}
        onChange={(chosen) => {
          setKey(chosen);
          setValue(undefined);
        }}
      />
      {key && !clears && (
        <NewAnswer
          key={key}
          {...{ form, value }}
          field={fieldOf(key)}
          onChange={(typed) => setValue(typed)}
        />
      )}
      {key && <Choice label={t('data.replace.clear')} checked={clears} onChange={setClears} />}
    </ReasonSheet>
  );
};

export default ReplaceSheet;
