import { useState, useSyncExternalStore } from 'react';
import { findWhyHidden } from '../../../../domain/forms/editing/whyHidden';
import Button from '../../../components/Button';
import { describeCondition } from '../../../components/conditions/describeCondition';
import { quotedName, valueName } from '../../../components/conditions/wording';
import Text from '../../../components/Text';
import { t } from '../../../i18n';

const say = (name, params) => t(`builder.hidden.${name}`, params);

const answerLine = (form, { node: { key, field }, value, rowCount }) => {
  const name = quotedName(form, key);
  if (!field) return say('rows', { name, count: rowCount });
  if (value === undefined) return say('unanswered', { name });
  return ['gps', 'photo'].includes(field.type)
    ? say('answered', { name })
    : say('answer', { name, value: valueName(form, field, value) });
};

const explain = (form, filling, key, path) => {
  const { node, condition, answers } = findWhyHidden(form, filling, key, path) ?? {};
  if (!node) return '';
  const name = quotedName(form, node.key);
  if (!condition) return say('rows', { name, count: 0 });
  const text = describeCondition(condition, form, node.key);
  return [
    say(node.field ? 'question' : 'section', { name, text }),
    ...answers.map((answer) => answerLine(form, answer)),
  ].join('\n');
};

/** Names the condition that hides a question in the preview, and the answers behind it. */
const WhyHidden = ({ form, filling, hiddenKey, path }) => {
  const [isAsked, setAsked] = useState(false);
  const text = useSyncExternalStore(
    filling.subscribe,
    () => isAsked && explain(form, filling, hiddenKey, path),
  );
  return isAsked ? (
    <Text variant='small'>{text}</Text>
  ) : (
    <Button
      kind='plain'
      compact
      icon='help-outline'
      title={say('why')}
      onPress={() => setAsked(true)}
    />
  );
};

export default WhyHidden;
