import { StyleSheet, View } from 'react-native';
import Text from '../components/Text';
import { colors, sizes, space } from '../themes';
import TabButton from './TabButton';
import useProjectTabs from './useProjectTabs';

const renderLabel = (label, current) => (
  <Text
    color={current ? 'ink' : 'muted'}
    numberOfLines={1}
    maxFontSizeMultiplier={1.2}
    style={styles.label}
  >
    {label}
  </Text>
);

/** A phone's bottom bar. */
const TabBar = ({ state, navigation, insets }) => {
  const { inBar } = useProjectTabs();
  return (
    <View role='tablist' style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {inBar.map((tab) => (
        <TabButton key={tab.name} {...{ tab, state, navigation, styles, renderLabel }} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
  // Tabs share the spare room, so that a long label gets more than a short one.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.target,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: space.xs,
    borderTopWidth: 3,
    borderTopColor: colors.page,
  },
  current: { borderTopColor: colors.ink },
  label: { fontSize: 11, lineHeight: 16, fontWeight: '500' },
});

export default TabBar;
