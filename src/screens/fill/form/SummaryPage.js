import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { progressOf } from '../../../../domain/answers/overview';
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

/** Every answer, as it will be sent, below whatever still blocks Submit. */
const SummaryPage = ({ form, filling, errorOf, notices, onGo }) => {
  const { fields, shownKeys, answers, values, problems, faulty } = filling;
  const rows = useMemo(() => answerRows(form, shownKeys), [form, shownKeys]);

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
              {`${t('fill.answeredOf', progressOf(fields, values))}. ${t('fill.tapToChange')}`}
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
