/* eslint-disable react/no-array-index-key -- a check has no id, and its inputs follow its values */
import { firstComparisonOn } from '../../../../domain/forms/editing/comparisons';
import {
  patternOf,
  patternOfShape,
  patternRule,
  READY_PATTERNS,
  shapeOf,
} from '../../../../domain/forms/editing/readyChecks';
import { replacedAt } from '../../../../domain/forms/editing/replacedAt';
import { withChanges } from '../../../../domain/forms/editing/translatedTexts';
import Button from '../../../components/Button';
import ConditionEditor from '../../../components/conditions/ConditionEditor';
import SelectField from '../../../components/SelectField';
import Stack from '../../../components/Stack';
import TextField from '../../../components/TextField';
import { t } from '../../../i18n';
import Part from '../editor/Part';
import RemovableRow from '../RemovableRow';
import { change, typeIn } from '../state/commands';
import { useEditor, useForm, useKey, useSetting } from '../state/editorHooks';
import { wordedOptions } from '../wording';

const KINDS = ['condition', ...Object.keys(READY_PATTERNS), 'shape'];

/** Which of the ready checks a rule is, and for a shape, that shape. */
const readRule = (rule) => {
  const pattern = patternOf(rule);
  const shape = pattern && shapeOf(pattern);
  const ready = KINDS.find((kind) => pattern && READY_PATTERNS[kind] === pattern);
  return { kind: ready ?? (pattern && shape !== undefined ? 'shape' : 'condition'), shape };
};

const newCheck = (kind, editor, id) => {
  if (READY_PATTERNS[kind])
    return {
      rule: patternRule(READY_PATTERNS[kind]),
      message: t(`builder.checks.messages.${kind}`),
    };
  if (kind === 'shape') return { rule: patternRule(patternOfShape('')), message: '' };
  const field = editor.item(id);
  return {
    rule: firstComparisonOn(editor.formNow(), { key: field.key.trim(), field }),
    message: '',
  };
};

const shapeMessage = (shape) =>
  shape
    ? t('builder.checks.messages.shape', { example: shape.replace(/#/g, '0').replace(/@/g, 'A') })
    : '';

/** One check: its rule and its message. Removing the last condition removes the check. */
const CheckEditor = ({ id, check, number, onChange }) => {
  const editor = useEditor();
  const [form, owner] = [useForm(), useKey(id)];
  const isText = useSetting(id, 'type') === 'text';
  const { kind, shape } = readRule(check.rule);
  const reshape = (next) => {
    const message =
      (check.message ?? '') === shapeMessage(shape) ? shapeMessage(next) : check.message;
    onChange(withChanges(check, { rule: patternRule(patternOfShape(next)), message }), 'shape');
  };
  return (
    <Stack gap='sm' role='group' aria-label={t('builder.checks.numbered', { number })}>
      {(isText || kind !== 'condition') && (
        <RemovableRow
          label={t('builder.checks.remove', { number })}
          onRemove={() => onChange(undefined)}
        >
          <SelectField
            label={t('builder.checks.kind')}
            options={wordedOptions('checks.kinds', KINDS)}
            value={kind}
            onChange={(chosen) => onChange(newCheck(chosen, editor, id))}
          />
        </RemovableRow>
      )}
      {kind === 'shape' && (
        <TextField
          label={t('builder.checks.shape')}
          hint={t('builder.checks.shapeHint')}
          placeholder='HH-####'
          autoCorrect={false}
          value={shape}
          // Two spaces in a row cannot stand in one piece of a formula's text.
          onChangeText={(text) => reshape(text.replace(/ {2,}/g, ' '))}
        />
      )}
      {kind === 'condition' && (
        <ConditionEditor
          form={form}
          scope={{ owner, readsOwner: true, earlierOnly: true }}
          value={check.rule}
          sentence={(text) => t('builder.conditions.acceptWhen', { text })}
          onChange={(rule, input) => onChange(rule && { ...check, rule }, input)}
        />
      )}
      <TextField
        label={t('builder.checks.message')}
        value={check.message ?? ''}
        onChangeText={(message) => onChange(withChanges(check, { message }), 'message')}
      />
    </Stack>
  );
};

/** The conditions that a question's answer must meet. */
const ChecksEditor = ({ id }) => {
  const editor = useEditor();
  const checks = useSetting(id, 'checks') ?? [];
  const add = () =>
    change(editor, id, { checks: [...editor.item(id).checks, newCheck('condition', editor, id)] });
  const changeAt = (index) => (check, input) =>
    typeIn(editor, id, input && `check ${index} ${input}`, {
      checks: replacedAt(checks, index, check),
    });
  return (
    <Part id={id} part='checks' title={checks.length > 0 && t('builder.checks.title')}>
      {checks.map((check, index) => (
        <CheckEditor
          key={index}
          id={id}
          check={check}
          number={index + 1}
          onChange={changeAt(index)}
        />
      ))}
      <Button kind='plain' compact icon='rule' title={t('builder.checks.add')} onPress={add} />
    </Part>
  );
};

export default ChecksEditor;
