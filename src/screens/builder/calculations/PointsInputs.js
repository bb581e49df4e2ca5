import { replacedAt } from '../../../../domain/forms/editing/replacedAt';
import { pickerOption } from '../../../components/conditions/wording';
import WithChoices from '../../../components/conditions/WithChoices';
import Notice from '../../../components/Notice';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import NumberRow from './NumberRow';
import { MissingPicker, TermsPicker, words } from './recipeParts';

// Longer lists keep their numbers in a column, to be looked up.
const MOST_CHOICES = 60;

const Scores = ({ choices, scores, onChange }) =>
  choices.length > MOST_CHOICES ? (
    <Notice text={words('points.tooMany')} />
  ) : (
    choices.map(({ value, label: name }) => (
      <NumberRow
        key={String(value)}
        name={name}
        sign='='
        label={words('points.for', { name })}
        placeholder='0'
        value={scores.find((score) => score.value === value)?.points}
        onChange={(typed) => {
          const pointsOf = (choice) =>
            choice.value === value
              ? typed
              : scores.find((score) => score.value === choice.value)?.points;
          const all = choices.map((choice) => ({ value: choice.value, points: pointsOf(choice) }));
          onChange(
            all.filter(({ points }) => points !== undefined),
            value,
          );
        }}
      />
    ))
  );

const PointsInputs = ({ recipe, scope, update }) => {
  const { terms } = recipe;
  return (
    <>
      <TermsPicker
        {...{ recipe, scope, update }}
        types={['select', 'multiselect', 'yesno']}
        blank={{ scores: [] }}
      />
      {terms.map(({ field, scores }, index) => {
        const node = scope.questions.find(({ key }) => key === field);
        const onChange = (next, value) =>
          update({ terms: replacedAt(terms, index, { field, scores: next }) }, `${field} ${value}`);
        return (
          node && (
            <Stack key={field} gap='sm' role='group' aria-label={pickerOption(node).label}>
              <Text variant='strong'>{pickerOption(node).label}</Text>
              <WithChoices form={scope.form} field={node.field}>
                {(choices) => <Scores {...{ choices, scores, onChange }} />}
              </WithChoices>
            </Stack>
          )
        );
      })}
      <MissingPicker {...{ recipe, update }} skip='zero' />
    </>
  );
};

export default PointsInputs;
