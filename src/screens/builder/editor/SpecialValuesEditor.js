/* eslint-disable react/no-array-index-key -- these rows have no ids, and their inputs follow their values */
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { replacedAt } from '../../../../domain/forms/editing/replacedAt';
import { withChanges } from '../../../../domain/forms/editing/translatedTexts';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Inline from '../../../components/Inline';
import NumberInput from '../../../components/NumberInput';
import TextField from '../../../components/TextField';
import { t } from '../../../i18n';
import { change, typeIn } from '../state/commands';
import { useEditor, useSetting } from '../state/editorHooks';
import Part from './Part';

/** Codes such as 99 for "Don't know". */
const SpecialValuesEditor = ({ id }) => {
  const editor = useEditor();
  const rows = useSetting(id, 'specialValues') ?? [];
  const [addedAt, setAddedAt] = useState();
  const add = () => {
    setAddedAt(rows.length);
    change(editor, id, { specialValues: [...rows, { label: '' }] });
  };
  const typeAt = (index, name) => (typed) =>
    typeIn(editor, id, `special ${name} ${index}`, {
      specialValues: replacedAt(rows, index, withChanges(rows[index], { [name]: typed })),
    });

  return (
    <Part id={id} part='specialValues' title={rows.length > 0 && t('builder.special.title')}>
      {rows.map(({ value, label }, index) => (
        <Inline key={index} style={styles.row}>
          <NumberInput
            label={t('builder.special.value', { number: index + 1 })}
            placeholder='99'
            value={value}
            autoFocus={index === addedAt}
            onChange={typeAt(index, 'value')}
            style={styles.value}
          />
          <TextField
            label={t('builder.special.label', { number: index + 1 })}
            placeholder={t('builder.special.example')}
            value={label ?? ''}
            onChangeText={typeAt(index, 'label')}
            style={styles.label}
          />
          <IconButton
            icon='close'
            label={t('builder.special.remove', { number: index + 1 })}
            onPress={() => change(editor, id, { specialValues: replacedAt(rows, index) })}
            style={styles.remove}
          />
        </Inline>
      ))}
      <Button kind='plain' compact icon='add' title={t('builder.special.add')} onPress={add} />
    </Part>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  value: { flex: 2 },
  label: { flex: 3 },
  remove: { marginTop: 7 },
});

export default SpecialValuesEditor;
