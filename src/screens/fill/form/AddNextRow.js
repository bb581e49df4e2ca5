import { StyleSheet, View } from 'react-native';
import { labelAt } from '../../../components/answers/wording';
import Button from '../../../components/Button';
import { t } from '../../../i18n';
import { space } from '../../../themes';
import useWatched from './useWatched';

const repeatToExtend = (interview) => {
  const { kind, path } = interview.nextStop();
  if (kind !== 'list' || !interview.filling.canAddRow(path)) return undefined;
  return { path, title: labelAt(interview.source(), path) };
};

/**
 * At the end of the last row, starts another without going back to the list. Below an inner list,
 * which has a button of its own, it `namesList`.
 */
const AddNextRow = ({ interview, actions, namesList }) => {
  const repeat = useWatched(repeatToExtend, interview);
  if (!repeat) return null;
  return (
    <View style={[styles.button, !namesList && styles.apart]}>
      <Button
        kind={namesList ? 'plain' : 'tinted'}
        icon='add'
        title={
          namesList ? t('fill.rows.addTo', { title: repeat.title }) : t('fill.rows.addAnother')
        }
        onPress={() => actions.addRow(repeat.path)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  button: { marginHorizontal: space.lg },
  apart: { marginTop: space.xl },
});

export default AddNextRow;
