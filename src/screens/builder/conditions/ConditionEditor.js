import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import { describeCondition } from './describeCondition';
import GroupEditor from './GroupEditor';

/**
 * A condition as a sentence, above the pickers that make it. `onChange(condition, input)` gets
 * undefined when the last part is removed, and the name of an `input` when the change is typing.
 */
const ConditionEditor = ({ sentence, condition, scope, onChange }) => (
  <>
    <Card>
      <Text>
        {t(`builder.conditions.${sentence}`, {
          text: describeCondition(condition, scope.itemsById),
        })}
      </Text>
    </Card>
    <GroupEditor {...{ condition, scope, onChange }} path={[]} />
  </>
);

export default ConditionEditor;
