import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { afterModalCloses } from '../device/modals';
import { t } from '../i18n';
import { colors, sizes, space } from '../themes';
import Icon from './Icon';
import IconButton from './IconButton';
import Sheet from './Sheet';
import Text from './Text';
import Touchable from './Touchable';

/** Opens the actions for the thing called `name`. Items are `{ icon, label, onPress, danger }`, or false. */
const MenuButton = ({ name, label, items, icon = 'more-vert' }) => {
  const [open, setOpen] = useState(false);
  const offered = items.filter(Boolean);
  if (offered.length === 0) return null;

  return (
    <>
      <IconButton
        icon={icon}
        label={label ?? (name ? t('common.actionsFor', { name }) : t('common.menu'))}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={name || t('common.menu')} onClose={() => setOpen(false)} scroll={false}>
          <ScrollView contentContainerStyle={styles.list}>
            {offered.map((item) => (
              <Touchable
                key={item.label}
                label={item.label}
                disabled={item.disabled}
                style={styles.item}
                onPress={() => {
                  setOpen(false);
                  afterModalCloses(item.onPress);
                }}
              >
                <Icon name={item.icon} color={item.danger ? colors.error : colors.muted} />
                <Text color={item.danger ? 'error' : 'ink'} style={styles.label}>
                  {item.label}
                </Text>
              </Touchable>
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  list: { paddingBottom: space.lg },
  item: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
  },
  label: { flex: 1 },
});

export default MenuButton;
