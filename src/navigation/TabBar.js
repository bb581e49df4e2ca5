import { StyleSheet, View } from 'react-native';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { t } from '../i18n';
import { colors, sizes, space } from '../themes';
import useProjectTabs from './useProjectTabs';

/** A phone's bottom bar. */
const TabBar = ({ state, navigation, insets }) => {
  const { inBar } = useProjectTabs();
  return (
    <View role='tablist' style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {inBar.map(({ name, icon }) => {
        const current = state.routes[state.index].name === name;
        const color = current ? 'ink' : 'muted';
        return (
          <Touchable
            key={name}
            role='tab'
            label={t(`common.tabs.${name}`)}
            aria-selected={current}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, current && styles.current]}
          >
            <Icon name={icon} color={colors[color]} />
            <Text color={color} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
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
