import { useDeferredValue } from 'react';
import { itemOf } from '../../../../domain/forms/editing/items';
import Stack from '../../../components/Stack';
import TextField from '../../../components/TextField';
import { t } from '../../../i18n';
import { replacedAt } from '../lists';
import { change, typeIn } from '../state/commands';
import { useEditor, useEditorState, useSetting } from '../state/editorHooks';
import ConditionEditor from './ConditionEditor';
import useScope from './useScope';

/** One check: its rule and its message. Removing the last condition removes the check. */
const CheckEditor = ({ id, index }) => {
  const editor = useEditor();
  const checks = useSetting(id, 'checks');
  const own = useDeferredValue(useEditorState(({ review }) => itemOf(review.draft, id)));
  const scope = useScope(id, own);
  const check = checks?.[index];
  if (!check) return null;

  const replace = (next, input) => {
    const changes = { checks: replacedAt(checks, index, next) };
    if (input) typeIn(editor, id, `check ${index} ${input}`, changes);
    else change(editor, id, changes);
  };
  return (
    <Stack gap='sm' role='group' aria-label={t('builder.checks.numbered', { number: index + 1 })}>
      <ConditionEditor
        sentence='acceptWhen'
        condition={check.rule}
        scope={scope}
        onChange={(rule, input) => replace(rule && { ...check, rule }, input)}
      />
      <TextField
        label={t('builder.checks.message')}
        value={check.message ?? ''}
        onChangeText={(message) => replace({ ...check, message }, 'message')}
      />
    </Stack>
  );
};

export default CheckEditor;
