import { StyleSheet } from 'react-native';
import Inline from '../../components/Inline';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { t } from '../../i18n';
import { MAIN_TYPES, typeName } from './wording';

const KEYS = {
  next: 'Enter',
  add: 'Ctrl + Enter',
  type: 'Ctrl + Shift + 0…9',
  required: 'Ctrl + B',
  duplicate: 'Ctrl + D',
  select: 'Alt + ↑ ↓',
  move: 'Alt + Shift + ↑ ↓',
  undo: 'Ctrl + Z, Ctrl + Y',
};

const ShortcutList = () => {
  const types = MAIN_TYPES.map((type, index) => `${(index + 1) % 10}\u00a0${typeName(type)}`).join(
    ', ',
  );
  return (
    <Stack>
      {Object.entries(KEYS).map(([action, keys]) => (
        <Inline key={action} style={styles.line}>
          <Text variant='strong' style={styles.keys}>
            {keys}
          </Text>
          <Text style={styles.meaning}>{t(`builder.shortcuts.${action}`, { types })}</Text>
        </Inline>
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  keys: { width: 170 },
  meaning: { flex: 1 },
});

export default ShortcutList;
