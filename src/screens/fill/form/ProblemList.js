import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { t } from '../../../i18n';
import { answerProblemText } from '../../../i18n/answerProblemText';
import { colors, sizes, space } from '../../../themes';

/** More would bury the rest of the page. Fixing one brings in the next. */
const MAX_LISTED = 8;

/** The questions whose answers block Submit, each with its problem and leading to it. */
const ProblemList = ({ fields, problems, onGo }) => (
  <View style={styles.box}>
    <Text variant='heading' color='error' role='heading' aria-level={3} style={styles.heading}>
      {t('fill.toFix', { count: fields.length })}
    </Text>
    {fields.slice(0, MAX_LISTED).map(({ key, label }) => (
      <Touchable key={key} onPress={() => onGo(key)} style={styles.row}>
        <View style={styles.words}>
          <Text variant='strong' numberOfLines={2}>
            {label}
          </Text>
          <Text variant='small' color='error'>
            {answerProblemText(problems.get(key))}
          </Text>
        </View>
        <Icon name='chevron-right' color={colors.error} />
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  box: { padding: space.md, borderRadius: sizes.corner, backgroundColor: colors.errorTint },
  heading: { paddingBottom: space.xs },
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});

export default ProblemList;
