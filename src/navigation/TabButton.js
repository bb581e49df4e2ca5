import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { t } from '../i18n';
import { colors } from '../themes';

/** A project tab in the bar or the rail: its icon, and its name as `renderLabel` draws it. */
const TabButton = ({ tab: { name, icon }, state, navigation, styles, renderLabel }) => {
  const current = state.routes[state.index].name === name;
  const label = t(`common.tabs.${name}`);
  return (
    <Touchable
      role='tab'
      label={label}
      aria-selected={current}
      onPress={() => navigation.navigate(name)}
      style={[styles.tab, current && styles.current]}
    >
      <Icon name={icon} color={current ? colors.ink : colors.muted} />
      {renderLabel(label, current)}
    </Touchable>
  );
};

export default TabButton;
