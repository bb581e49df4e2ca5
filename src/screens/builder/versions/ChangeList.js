import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Inline from '../../../components/Inline';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import { colors } from '../../../themes';

const STEP = 50;
const OPTIONS_NAMED = 8;

const LOOKS = {
  added: { name: 'add-circle-outline', color: colors.good },
  removed: { name: 'remove-circle-outline', color: colors.error },
  changed: { name: 'edit', color: colors.muted },
};

const optionsLine = (key, labels) =>
  labels?.length > 0 &&
  t(`builder.changes.${key}`, {
    total: labels.length,
    names: labels.slice(0, OPTIONS_NAMED).join(', ') + (labels.length > OPTIONS_NAMED ? '…' : ''),
  });

const detailsOf = ({ change, kind, parts = [], oldLabel, addedOptions, removedOptions }) =>
  [
    t(`builder.changes.${change}.${kind}`, {
      parts: parts.map((part) => t(`builder.changes.parts.${part}`)).join(', '),
    }),
    parts.includes('label') && t('builder.changes.was', { label: oldLabel }),
    optionsLine('addedOptions', addedOptions),
    optionsLine('removedOptions', removedOptions),
  ].filter(Boolean);

/** The entries of `diffVersions`, in words. */
const ChangeList = ({ changes }) => {
  const [shown, setShown] = useState(STEP);
  if (changes.length === 0) return <Text color='muted'>{t('builder.changes.none')}</Text>;
  return (
    <Stack gap='md'>
      {changes.slice(0, shown).map((entry) => (
        <Inline key={`${entry.kind} ${entry.key}`} gap='md' style={styles.entry}>
          <Icon size={22} {...LOOKS[entry.change]} />
          <View style={styles.words}>
            <Text variant='strong' numberOfLines={3} style={styles.text}>
              {entry.label}
            </Text>
            <Text variant='small' color='muted'>
              {detailsOf(entry).join('\n')}
            </Text>
          </View>
        </Inline>
      ))}
      {changes.length > shown && (
        <Button
          kind='plain'
          compact
          title={t('builder.changes.more', { count: changes.length - shown })}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  entry: { alignItems: 'flex-start' },
  words: { flex: 1 },
  text: { textAlign: 'left' },
});

export default ChangeList;
