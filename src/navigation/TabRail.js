import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import Text from '../components/Text';
import useProject from '../hooks/useProject';
import { t } from '../i18n';
import { colors, sizes, space } from '../themes';
import { TABS } from './areas';
import TabButton from './TabButton';
import useProjectTabs from './useProjectTabs';

const MAIN_TABS = TABS.slice(0, 6);

const renderLabel = (label, current) => (
  <Text variant={current ? 'strong' : 'body'} style={styles.label}>
    {label}
  </Text>
);

const renderLesserLabel = (label, current) => (
  <Text variant='small' color={current ? 'ink' : 'muted'} style={styles.label}>
    {label}
  </Text>
);

/** The left rail that takes the bottom bar's place on a wide screen. */
const TabRail = ({ state, navigation, insets }) => {
  const { project } = useProject();
  const { all, leave, leavesForHome } = useProjectTabs();
  const main = all.filter((tab) => MAIN_TABS.includes(tab));
  const lesser = all.slice(main.length);
  return (
    <View role='navigation' style={[styles.rail, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Button
          kind='plain'
          compact
          icon='arrow-back'
          title={t(leavesForHome ? 'home.title' : 'projects.title')}
          onPress={leave}
        />
        <Text variant='heading' numberOfLines={3} style={styles.project}>
          {project.name}
        </Text>
        <View role='tablist' aria-orientation='vertical'>
          {main.map((tab) => (
            <TabButton key={tab.name} {...{ tab, state, navigation, styles, renderLabel }} />
          ))}
          {lesser.length > 0 && <View style={styles.divider} />}
          {lesser.map((tab) => (
            <TabButton
              key={tab.name}
              {...{ tab, state, navigation, styles }}
              renderLabel={renderLesserLabel}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  rail: {
    width: sizes.rail,
    borderEndWidth: 1,
    borderEndColor: colors.divider,
    backgroundColor: colors.quietTint,
  },
  content: { padding: space.sm },
  project: { margin: space.md },
  tab: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: sizes.corner,
  },
  divider: { height: 1, margin: space.md, backgroundColor: colors.band },
  current: { backgroundColor: colors.band },
  label: { flex: 1 },
});

export default TabRail;
