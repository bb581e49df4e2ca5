import { StyleSheet, View } from 'react-native';
import Choice from '../../../components/Choice';
import DateInput from '../../../components/DateInput';
import NumberInput from '../../../components/NumberInput';
import { t } from '../../../i18n';
import { addQuestion, change, typeIn } from '../state/commands';
import { useEditor, useSetting } from '../state/editorHooks';

/** The `min` or `max` of a question, worded for what it `bounds`. */
const BoundInput = ({ id, name, bounds }) => {
  const editor = useEditor();
  const value = useSetting(id, name);
  const input = {
    label: t(`builder.bounds.${bounds}.${name}`),
    value,
    onChange: (bound) => typeIn(editor, id, name, { [name]: bound ?? undefined }),
    onSubmitEditing: () => addQuestion(editor, id),
  };
  if (bounds !== 'date') return <NumberInput {...input} style={styles.number} />;

  const isToday = value === 'today';
  return (
    <View style={styles.date}>
      <Choice
        label={t(`builder.bounds.today.${name}`)}
        checked={isToday}
        onChange={(checked) => change(editor, id, { [name]: checked ? 'today' : undefined })}
      />
      {!isToday && <DateInput {...input} keepsTyping />}
    </View>
  );
};

const styles = StyleSheet.create({ number: { flex: 1 }, date: { flexGrow: 1, flexBasis: 220 } });

export default BoundInput;
