import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isInBin } from '../../../domain/summary/conditions';
import { nameOfBin } from '../../../domain/summary/table';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { t } from '../../i18n';
import { colors, space } from '../../themes';
import { words, write, writeShare } from './words';

const LETTER_PIXELS = 7;

/** Whether a bin gathers the stray numbers at one end, and so is wider than it looks. */
const isOpen = ({ type }, { from, to, below }) =>
  type === 'number' && [from, to ?? below].includes(undefined);

const edgeOf = (question, bin) => {
  if (question.type === 'time') return `${bin.from}:00`;
  if (!isOpen(question, bin)) return write(bin.from);
  return bin.from === undefined ? '…' : `${write(bin.from)}+`;
};

/** A column for each bin. Counts and edges are written where they fit, and a pointer reveals the rest. */
const Histogram = ({ question, figures: { bins, answered }, color, height, onOpen }) => {
  const [width, setWidth] = useState(300);
  const [pointed, setPointed] = useState();
  const most = Math.max(...bins.map(({ count }) => count));
  const room = width / bins.length;
  const edges = bins.map((bin) => edgeOf(question, bin));
  const edgeWidth = Math.max(...edges.map(({ length }) => length)) * LETTER_PIXELS + space.md;
  const every = Math.ceil(edgeWidth / room);
  const showsCounts = String(most).length * LETTER_PIXELS < room;
  const isCentred = every === 1 && bins.some(({ from, to }) => from === to);
  const describe = (bin) =>
    t('summary.bar', {
      name: nameOfBin(question, bin, words(), write),
      value: write(bin.count),
      share: writeShare(bin.count / answered),
    });

  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <View style={styles.plot}>
        {bins.map((bin, at) => (
          <Touchable
            key={String(bin.from)}
            label={describe(bin)}
            style={styles.column}
            onPress={() => onOpen(isInBin(question, bin))}
            onHoverIn={() => setPointed(at)}
            onFocus={() => setPointed(at)}
            onHoverOut={() => setPointed(undefined)}
            onBlur={() => setPointed(undefined)}
          >
            {showsCounts && bin.count > 0 && (
              <Text variant='caption' color='muted'>
                {bin.count}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                isOpen(question, bin) && styles.open,
                {
                  height: bin.count && Math.max((bin.count * height) / most, 2),
                  backgroundColor: color,
                },
              ]}
            />
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {bins[pointed] ? (
          <Text variant='caption' numberOfLines={1}>
            {describe(bins[pointed])}
          </Text>
        ) : (
          edges.map(
            (edge, at) =>
              at % every === 0 &&
              (at === 0 || at + every <= edges.length) && (
                <Text
                  key={String(bins[at].from)}
                  variant='caption'
                  color='muted'
                  numberOfLines={1}
                  style={[{ width: room * every }, isCentred && styles.centred]}
                >
                  {edge}
                </Text>
              ),
          )
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.muted },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    alignSelf: 'stretch',
    marginHorizontal: 1,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
  },
  axis: { flexDirection: 'row', paddingTop: space.xs, overflow: 'hidden' },
  open: { opacity: 0.45 },
  centred: { textAlign: 'center' },
});

export default Histogram;
