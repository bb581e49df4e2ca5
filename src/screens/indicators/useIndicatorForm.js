import { useState } from 'react';
import { definitionOf } from '../../../domain/indicators/definition';
import { findIndicatorProblems } from '../../../domain/indicators/problems';
import { findSourceProblems } from '../../../domain/indicators/questions';
import { editOf, isEmptyEdit } from '../../../domain/sync/edits';
import { changeIndicator, createIndicator } from '../../api/indicators';
import { formVersion, projectForms } from '../../api/publishedForms';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import useLoadedForm from '../../hooks/useLoadedForm';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { numberToEdit } from '../../i18n/numberToEdit';
import useRead from '../../redux/useRead';
import useWrite from '../../redux/useWrite';
import { newId } from '../../services/newId';
import { numbersAsText, readNumbers } from '../reports/typedNumbers';
import { indicatorProblemTexts, showRefusal } from './problemTexts';

const BLANK = { baseline: 0, direction: 'increase', frequency: 'monthly', source: 'manual' };
const NUMBERS = ['baseline', 'target', 'threshold'];

/** A comma may also be a decimal mark, so it parts bands only when there is no semicolon. */
const listIn = (text) =>
  text
    .split(/[;\n]/.test(text) ? /[;\n]/ : ',')
    .map((item) => item.trim())
    .filter(Boolean);

/** While it is edited, a breakdown has its bands or groups as `typed` text. */
const breakdownToEdit = ({ key, bands, groups = [] }) => {
  const items = bands?.map(numberToEdit) ?? groups;
  return {
    key,
    typed: items.some((item) => item.includes(',')) ? `${items.join('; ')};` : items.join(', '),
  };
};

/** The definition that the inputs give, with `messages` for what cannot be read. */
const readInputs = (values) => {
  const { numbers, messages } = readNumbers(values, values.unmeasured ? NUMBERS.slice(1) : NUMBERS);
  const breakdowns = values.breakdowns.map(({ key, typed }) => {
    const items = listIn(typed);
    if (values.source === 'manual') return { key, groups: items };
    const bands = readNumbers(items, [...items.keys()]);
    messages.breakdowns ??= Object.values(bands.messages)[0];
    return { key, bands: Object.values(bands.numbers) };
  });
  if (breakdowns.some(({ groups }) => groups?.length === 0))
    messages.breakdowns = t('indicators.groupsNeeded');
  if (!values.unmeasured && numbers.baseline === undefined)
    messages.baseline ??= t('indicators.problems.numberRequired');
  return {
    indicator: definitionOf({ ...values, baseline: null, ...numbers, breakdowns }),
    messages,
  };
};

/** The project's published `forms`, the `chosen` one's summary, and a read of its whole `version`. */
const useSource = ({ source, formId }) => {
  const { projectId } = useProject();
  const list = useRead(projectForms, { projectId }, { skip: source !== 'form' });
  const forms = list.data?.filter(({ publishedVersion }) => publishedVersion);
  const chosen = forms?.find(({ id }) => id === formId);
  const published = useRead(
    formVersion,
    { formId, version: chosen?.publishedVersion },
    { skip: !chosen },
  );
  const loaded = useLoadedForm(published.data);
  return { list, forms, chosen, version: published.data ? loaded : published };
};

/**
 * The indicator editor's inputs, the `indicator` that they give so far, and the attempt that saves
 * it. A new indicator brings only its `nodeId`.
 */
const useIndicatorForm = (given, onSaved) => {
  const { project, projectId } = useProject();
  const [create, change] = [useWrite(createIndicator), useWrite(changeIndicator)];
  const [opened] = useState(() => definitionOf({ id: newId(), ...BLANK, ...given }));
  const [start] = useState({
    ...opened,
    ...numbersAsText(opened, NUMBERS),
    unmeasured: opened.baseline === null,
    breakdowns: opened.breakdowns.map(breakdownToEdit),
    // Until the user chooses, the suggestion follows the source and direction.
    cumulative: given.cumulative,
  });
  const inputs = useInputs(start);
  const { values, picked } = inputs;
  const source = useSource(values);
  const { indicator, messages } = readInputs(values);
  const edit = editOf(opened, indicator);

  // A setting that was not touched may name a question that only earlier versions have.
  const inNewest = source.version.data ? findSourceProblems(indicator, [source.version.data]) : {};
  const sourceProblems = Object.fromEntries(
    Object.entries(inNewest).filter(
      ([property, { code }]) => property in edit && code !== 'unknownField',
    ),
  );

  const attempt = useAttempt(async () => {
    const problems = { ...sourceProblems, ...findIndicatorProblems(indicator, project) };
    const typos = Object.entries(messages).filter(([, message]) => message);
    checkInputs({ ...indicatorProblemTexts(problems), ...Object.fromEntries(typos) });
    const { id, name } = indicator;
    if (!given.id) await create({ projectId, indicator }).catch(showRefusal);
    else if (!isEmptyEdit(edit)) await change({ projectId, id, name, edit }).catch(showRefusal);
    onSaved();
  }, values);

  const labelled = (key) => ({
    label: t(`indicators.properties.${key}`),
    error: attempt.fields[key],
  });
  const text = (key) => ({ ...labelled(key), ...inputs.typed(key) });
  const choice = (value) => ({ value, label: t(`indicators.properties.values.${value}`) });
  return {
    ...{ values, changed: inputs.changed, indicator, source, sourceProblems, attempt },
    set: (changes) =>
      Object.entries(changes).forEach(([key, value]) => picked(key).onChange(value)),
    /** The props of each kind of input, by property. */
    bind: {
      text,
      number: (key) => ({ ...text(key), keyboardType: 'numbers-and-punctuation' }),
      select: (key, choices = []) => ({
        ...labelled(key),
        ...picked(key),
        options: choices.map(choice),
      }),
    },
  };
};

export default useIndicatorForm;
