import { newRecipe } from '../../../../domain/forms/editing/newRecipes';
import { replacedAt } from '../../../../domain/forms/editing/replacedAt';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ConditionEditor from '../../../components/conditions/ConditionEditor';
import Text from '../../../components/Text';
import { AnswerOrText, MissingPicker, words } from './recipeParts';

/** One "if" with its "then". Removing its last condition removes it. */
const Case = ({ entry, number, scope, onChange }) => (
  <Card outlined role='group' aria-label={words('cases.numbered', { number })}>
    <Text variant='strong'>{words(number === 1 ? 'cases.first' : 'cases.next')}</Text>
    <ConditionEditor
      form={scope.form}
      scope={scope.place}
      value={entry.when}
      sentence={null}
      onChange={(when, input) => onChange(when && { ...entry, when }, input)}
    />
    <AnswerOrText
      label={words('cases.result')}
      value={entry.result}
      scope={scope}
      onChange={(result, input) => onChange({ ...entry, result }, input)}
    />
  </Card>
);

const CasesInputs = ({ recipe, scope, update }) => {
  const { cases, otherwise } = recipe;
  const changeAt = (at) => (entry, input) =>
    update({ cases: replacedAt(cases, at, entry) }, input && `${at} ${input}`);
  return (
    <>
      {cases.map((entry, at) => (
        // eslint-disable-next-line react/no-array-index-key -- a case has no id, and its inputs follow its values
        <Case key={at} entry={entry} number={at + 1} scope={scope} onChange={changeAt(at)} />
      ))}
      <Button
        kind='plain'
        compact
        icon='add'
        title={words('cases.add')}
        onPress={() => update({ cases: [...cases, ...newRecipe('cases', scope).cases] })}
      />
      <AnswerOrText
        label={words('cases.otherwise')}
        value={otherwise}
        scope={scope}
        onChange={(result, input) => update({ otherwise: result }, input)}
      />
      <MissingPicker {...{ recipe, update }} skip='otherwise' />
    </>
  );
};

export default CasesInputs;
