import { StyleSheet, View } from 'react-native';
import { parsePath } from '../../../../domain/answers/paths';
import { labelAt, rowNameAt, rowNamesAround } from '../../../components/answers/wording';
import Icon from '../../../components/Icon';
import Inline from '../../../components/Inline';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { t } from '../../../i18n';
import { formatFacts } from '../../../i18n/format';
import { colors, sizes, space, widths } from '../../../themes';
import RemoveRowButton from './RemoveRowButton';
import useWatched from './useWatched';

const aboutRow = (interview, row) => {
  const source = interview.source();
  const rowPath = parsePath(row);
  const listPath = rowPath.slice(0, -1);
  const rows = interview.places.listedRows(listPath);
  return {
    listPath,
    name: rowNameAt(source, rowPath),
    title: formatFacts(rowNamesAround(source, listPath), labelAt(source, listPath)),
    number: rows.findIndex(({ path }) => path.at(-1) === rowPath.at(-1)) + 1,
    total: rows.length,
  };
};

/** Stays above a row's questions, to say whom they are about. It leads back to the list. */
const RowBar = ({ interview, row, actions }) => {
  const { listPath, name, title, number, total } = useWatched(aboutRow, interview, row);
  const position = t('fill.rows.position', { number, total });
  return (
    <View style={styles.band}>
      <View style={styles.column}>
        <Touchable
          label={t('fill.rows.backTo', { title: [title, name, position].join(', ') })}
          onPress={() => actions.go(listPath)}
          style={styles.main}
        >
          <Icon name='list' />
          <View style={styles.words}>
            <Text variant='caption' color='muted' numberOfLines={1}>
              {title}
            </Text>
            <Inline>
              <Text variant='strong' numberOfLines={1} style={styles.words}>
                {name}
              </Text>
              <Text variant='small' color='muted'>
                {position}
              </Text>
            </Inline>
          </View>
        </Touchable>
        <RemoveRowButton {...{ interview, row, name }} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  band: { backgroundColor: colors.card },
  column: {
    width: '100%',
    maxWidth: widths.reading,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: space.xs,
  },
  main: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingStart: space.lg,
    paddingEnd: space.md,
  },
  words: { flex: 1 },
});

export default RowBar;
