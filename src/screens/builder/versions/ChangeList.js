import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Inline from '../../../components/Inline';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import { colors } from '../../../themes';
import { detailsOfChange, titleOfChange } from './changeWording';

const STEP = 50;

const LOOKS = {
  added: { name: 'add-circle-outline', color: colors.good },
  removed: { name: 'remove-circle-outline', color: colors.error },
  changed: { name: 'edit', color: colors.muted },
};

/** The entries of `diffVersions`, in words. `forms` are the two versions. */
const ChangeList = ({ changes, forms }) => {
  const [shown, setShown] = useState(STEP);
  if (changes.length === 0) return <Text color='muted'>{t('builder.changes.none')}</Text>;
  return (
    <Stack gap='md'>
      {changes.slice(0, shown).map((entry) => (
        <Inline key={`${entry.kind} ${entry.key}`} gap='md' style={styles.entry}>
          <Icon size={22} {...LOOKS[entry.change]} />
          <View style={styles.words}>
            <Text variant='strong' numberOfLines={3} style={styles.text}>
              {titleOfChange(entry)}
            </Text>
            <Text variant='small' color='muted'>
              {detailsOfChange(entry, forms).join('\n')}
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
