import { StyleSheet } from 'react-native';
import { nameOf } from '../../../domain/forms/texts';
import { MAX_BREAKDOWNS } from '../../../domain/indicators/problems';
import { fieldsFor, needsBands } from '../../../domain/indicators/questions';
import { personalKeysOf } from '../../../domain/records/personal';
import { registerPickedBy } from '../../../domain/registers/asList';
import {
  personalKeysFrom,
  propertiesChosenIn,
  readPropertyKey,
} from '../../../domain/registers/breakdowns';
import { titleOfProperty } from '../../../domain/registers/register';
import { projectRegisters } from '../../api/registers';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Inline from '../../components/Inline';
import SelectField from '../../components/SelectField';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import { space } from '../../themes';
import { questionOptions } from './FormSourceFields';

const optionsIn = (form, indicator, registers = []) => {
  const personal = new Set([...personalKeysOf([form]), ...personalKeysFrom(registers, form)]);
  const fields = fieldsFor('breakdowns', indicator, form);
  const properties = propertiesChosenIn({ ...form, fields }, registers).map(
    ({ key, field, property }) => ({
      value: key,
      label: t('fill.labelled', { label: nameOf(field), text: titleOfProperty(property) }),
    }),
  );
  return [
    ...questionOptions(fields.filter((field) => !registerPickedBy(form, field))),
    ...properties,
  ].filter(({ value }) => !personal.has(value));
};

const Breakdown = ({ breakdown: { key, typed }, number, form, options, onChange }) => {
  const word = (name) => t(`indicators.breakdown.${name}`, { number });
  // Nothing says whether a register's property is a number, so its bands are optional.
  const takesBands = form && Boolean(needsBands(form, key) || readPropertyKey(key).property);
  const list = (name) => (
    <TextField
      label={word(name)}
      hint={word(`${name}Hint`)}
      value={typed}
      onChangeText={(text) => onChange({ key, typed: text })}
    />
  );
  return (
    <Inline style={styles.row}>
      <Stack style={styles.inputs}>
        {form ? (
          <SelectField
            label={word('by')}
            options={options}
            value={key}
            onChange={(chosen) => onChange({ key: chosen, typed: '' })}
          />
        ) : (
          <TextField
            label={word('by')}
            value={key}
            onChangeText={(text) => onChange({ key: text, typed })}
          />
        )}
        {form ? takesBands && list('bands') : list('groups')}
      </Stack>
      <IconButton
        icon='close'
        label={word('remove')}
        onPress={() => onChange()}
        style={styles.remove}
      />
    </Inline>
  );
};

/** The part of the indicator editor that splits its figures into groups. */
const BreakdownFields = ({ editor: { values, indicator, source, set, attempt } }) => {
  const { breakdowns } = values;
  const form = values.source === 'form' ? source.version.data : undefined;
  const registers = useRead(projectRegisters, { projectId: useProject().projectId });
  if (values.source === 'form' && !form) return null;
  const options = form && optionsIn(form, indicator, registers.data);
  const replace = (index, changed) =>
    set({
      breakdowns: breakdowns.map((one, at) => (at === index ? changed : one)).filter(Boolean),
    });
  return (
    <>
      {[...breakdowns.keys()].map((index) => (
        <Breakdown
          key={index}
          {...{ form, options }}
          breakdown={breakdowns[index]}
          number={index + 1}
          onChange={(changed) => replace(index, changed)}
        />
      ))}
      {attempt.fields.breakdowns ? (
        <Text variant='small' color='error' role='alert'>
          {attempt.fields.breakdowns}
        </Text>
      ) : null}
      {breakdowns.length < MAX_BREAKDOWNS && (
        <Button
          kind='plain'
          compact
          icon='add'
          title={t('indicators.breakdown.add')}
          onPress={() => set({ breakdowns: [...breakdowns, { key: '', typed: '' }] })}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  inputs: { flex: 1 },
  remove: { marginTop: space.sm },
});

export default BreakdownFields;
