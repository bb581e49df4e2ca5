import { StyleSheet, View } from 'react-native';
import useIsWide from '../hooks/useIsWide';
import { colors, space } from '../themes';
import Avatar from './Avatar';
import { alignStart } from './Direction';
import Inline from './Inline';
import Text from './Text';
import Touchable from './Touchable';
import UnsentMark from './UnsentMark';

/**
 * A list row. It starts with `icon`, or the initials of `avatar` or the title, unless `avatar` is
 * false. Children, such as badges, go below the subtitle, or in a column of their own on a wide
 * screen. `leading`, `trailing` and `below` hold controls, outside the part that `onPress` covers.
 */
const Row = ({ title, subtitle, icon, avatar = title, unsent, onPress, children, ...rest }) => {
  const { leading, trailing, below, onPressIn, testID } = rest;
  const wide = useIsWide();
  const Main = onPress ? Touchable : View;
  return (
    <View style={[styles.row, below && styles.twoLines]} testID={testID}>
      {leading}
      <Main
        style={[styles.main, leading && styles.afterControl]}
        {...(onPress && { onPress, onPressIn })}
      >
        {!leading && avatar !== false && <Avatar name={avatar} icon={icon} />}
        <View style={[styles.words, wide && styles.columns]}>
          <View style={wide && styles.firstColumn}>
            <Text variant='strong' numberOfLines={3} style={alignStart}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant='small' color='muted' numberOfLines={3} style={alignStart}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {(children || unsent) && (
            <Inline wrap style={wide && styles.lastColumn}>
              {children}
              {unsent && <UnsentMark />}
            </Inline>
          )}
        </View>
      </Main>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {below && <View style={styles.below}>{below}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 72,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  twoLines: { flexWrap: 'wrap' },
  below: { width: '100%', paddingHorizontal: space.sm },
  afterControl: { paddingStart: 0 },
  words: { flex: 1, gap: space.xs },
  columns: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  firstColumn: { flex: 3 },
  lastColumn: { flex: 2, justifyContent: 'flex-end' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingEnd: space.sm },
});

export default Row;
