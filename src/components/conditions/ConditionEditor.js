import { useMemo } from 'react';
import { firstComparisonOn } from '../../../domain/forms/editing/comparisons';
import { scopeIn } from '../../../domain/forms/editing/scope';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';
import { describeCondition } from './describeCondition';
import GroupEditor from './GroupEditor';

/**
 * A condition on a form's answers as a sentence, above the pickers that make it.
 *
 * `scope` is its place in the form, as `scopeIn` takes it. With no `value`, there is only a button
 * with `startTitle`. `sentence(text)` adds words around the condition's own; null hides them all.
 * `onChange(condition, input)` gets undefined when the last part is removed, and the name of an
 * `input` when the change is typing.
 */
const ConditionEditor = ({
  form,
  scope: place,
  value,
  startTitle,
  sentence = String,
  onChange,
}) => {
  const { owner, section, readsOwner, earlierOnly, repeat } = place ?? {};
  const isStarted = Boolean(value);
  const scope = useMemo(
    () => isStarted && scopeIn(form, { owner, section, readsOwner, earlierOnly, repeat }),
    [isStarted, form, owner, section, readsOwner, earlierOnly, repeat],
  );

  if (!value) {
    const start = () => {
      const { questions, repeats } = scopeIn(form, place);
      onChange(firstComparisonOn(form, questions[0] ?? repeats[0]));
    };
    return <Button kind='plain' compact icon='call-split' title={startTitle} onPress={start} />;
  }
  return (
    <>
      {/* A formula's box has its own reading. */}
      {sentence && !('formula' in value) && (
        <Card>
          <Text>{sentence(describeCondition(value, form, owner))}</Text>
        </Card>
      )}
      <GroupEditor condition={value} scope={scope} path={[]} onChange={onChange} />
    </>
  );
};

export default ConditionEditor;
