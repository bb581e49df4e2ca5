import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import {
  asGroup,
  firstComparisonOn,
  fromGroup,
  isGroup,
} from '../../../domain/forms/editing/comparisons';
import { replacedAt } from '../../../domain/forms/editing/replacedAt';
import Button from '../Button';
import Inline from '../Inline';
import SelectField from '../SelectField';
import Stack from '../Stack';
import Text from '../Text';
import { t } from '../../i18n';
import { colors, space } from '../../themes';
import ComparisonEditor from './ComparisonEditor';

const KINDS = {
  all: { join: 'all', negated: false },
  any: { join: 'any', negated: false },
  none: { join: 'any', negated: true },
  notAll: { join: 'all', negated: true },
};

/** Conditions joined by "and" or "or". `path` numbers a nested group, as in [2, 1]. */
const GroupEditor = ({ condition, scope, onChange, path, isNested }) => {
  const group = asGroup(condition);
  const { join, negated, parts } = group;
  const kind = Object.keys(KINDS).find(
    (name) => KINDS[name].join === join && KINDS[name].negated === negated,
  );

  const update = (changes, input) => {
    const next = { ...group, ...changes };
    const standsAlone =
      !isNested && !next.negated && next.parts.length === 1 && !isGroup(next.parts[0]);
    onChange(standsAlone ? next.parts[0] : fromGroup(next), input);
  };
  const add = (part) => update({ parts: [...parts, part] });
  const likeliest = () => firstComparisonOn(scope.form, scope.questions[0] ?? scope.repeats[0]);
  const addGroup = () => add({ [join === 'all' ? 'any' : 'all']: [likeliest()] });
  const named = (key) =>
    path.length > 0 ? t(`builder.conditions.${key}Inside`, { number: path.join('.') }) : undefined;

  return (
    <Stack
      gap='sm'
      style={path.length > 0 && styles.nested}
      {...(isNested && { role: 'group', 'aria-label': named('group') })}
    >
      {(isNested || negated || parts.length > 1) && (
        <SelectField
          label={named('match') ?? t('builder.conditions.match')}
          hideLabel
          options={Object.keys(KINDS).map((value) => ({
            value,
            label: t(`builder.conditions.kinds.${value}`),
          }))}
          value={kind}
          onChange={(chosen) => update(KINDS[chosen])}
        />
      )}
      {parts.map((part, index) => {
        const Editor = isGroup(part) ? GroupEditor : ComparisonEditor;
        const place = [...path, index + 1];
        return (
          <Fragment key={place.join('.')}>
            {index > 0 && (
              <Text variant='strong' color='muted'>
                {t(`builder.conditions.joins.${join}`)}
              </Text>
            )}
            <Editor
              condition={part}
              scope={scope}
              path={place}
              isNested
              Group={GroupEditor}
              onChange={(next, input) => update({ parts: replacedAt(parts, index, next) }, input)}
            />
          </Fragment>
        );
      })}
      <Inline wrap gap='xs'>
        <Button
          kind='plain'
          compact
          icon='add'
          title={t('builder.conditions.add')}
          label={named('add')}
          onPress={() => add(likeliest())}
        />
        <Button
          kind='plain'
          compact
          icon='account-tree'
          title={t('builder.conditions.addGroup')}
          label={named('addGroup')}
          onPress={addGroup}
        />
      </Inline>
    </Stack>
  );
};

const styles = StyleSheet.create({
  nested: { paddingLeft: space.sm, borderLeftWidth: space.xs, borderLeftColor: colors.band },
});

export default GroupEditor;
