import { useState } from 'react';
import {
  definitionOf,
  findIndicatorProblems,
  isUsuallyCumulative,
} from '../../../domain/indicators/definition';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import { problemTexts } from '../../i18n/problemTexts';
import { newId } from '../../services/newId';
import { numbersAsText, readNumbers } from '../reports/typedNumbers';

const BLANK = {
  name: '',
  unit: '',
  baseline: 0,
  direction: 'increase',
  frequency: 'monthly',
  source: 'manual',
  formId: null,
  fieldKey: null,
};
const NUMBERS = ['baseline', 'target', 'threshold'];

/** The indicator editor's inputs, and the attempt that checks them and hands them to `save`. */
const useIndicatorForm = (indicator, save, onSaved) => {
  const [id] = useState(newId);
  const start = { id, ...BLANK, ...indicator, aggregation: indicator.aggregation ?? 'sum' };
  const inputs = useInputs({ ...start, ...numbersAsText(start, NUMBERS) });
  const { values } = inputs;

  const attempt = useAttempt(async () => {
    const { numbers, messages } = readNumbers(values, NUMBERS);
    const edited = definitionOf({ ...values, ...numbers });
    const problems = findIndicatorProblems(edited);
    checkInputs({ ...problemTexts('logframe.indicator.problems', problems), ...messages });
    await save(edited);
    onSaved();
  }, values);

  // Until the user chooses, the suggestion follows the source and direction.
  return { ...inputs, attempt, cumulative: values.cumulative ?? isUsuallyCumulative(values) };
};

export default useIndicatorForm;
