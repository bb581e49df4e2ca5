import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { answerTo } from '../../../../domain/answers/values';
import Answer from '../../../components/answers/Answer';
import { answerRows } from '../../../components/answers/answerRows';
import ProblemLine from '../../../components/fields/ProblemLine';
import Icon from '../../../components/Icon';
import ListDivider from '../../../components/ListDivider';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { t } from '../../../i18n';
import { colors, space, widths } from '../../../themes';
import ProblemList from './ProblemList';
import { usePartOf } from './useFilling';

/** Every answer, as it will be sent, below whatever still blocks Submit. */
const SummaryPage = ({ form, filling, notices, onGo }) => {
  const { fields, answers, values, progress, problems, faulty, errorOf } = usePartOf(filling);
  const rows = useMemo(
    () => answerRows(form, new Set(fields.map(({ key }) => key))),
    [form, fields],
  );

  const renderRow = ({ item: { key, title, field } }) =>
    field ? (
      <Touchable onPress={() => onGo(key)} style={styles.row}>
        <Stack gap='xs' style={styles.answer}>
          <Answer field={field} value={values.get(key) ?? answerTo(answers, key)} inert />
          <ProblemLine text={errorOf(key)} />
        </Stack>
        <Icon name='edit' size={20} color={colors.muted} />
      </Touchable>
    ) : (
      <ListDivider title={title} />
    );

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      initialNumToRender={15}
      windowSize={7}
      contentContainerStyle={styles.column}
      ListHeaderComponent={
        <Stack gap='md' style={styles.top}>
          {notices}
          <View>
            <Text variant='title' role='heading' aria-level={2} aria-live='polite'>
              {t('fill.checkAnswers')}
            </Text>
            <Text variant='small' color='muted'>
              {`${t('fill.answeredOf', progress)}. ${t('fill.tapToChange')}`}
            </Text>
          </View>
          {faulty.length > 0 && <ProblemList fields={faulty} problems={problems} onGo={onGo} />}
        </Stack>
      }
    />
  );
};

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: widths.reading, alignSelf: 'center' },
  top: { padding: space.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  answer: { flex: 1 },
});

export default SummaryPage;
