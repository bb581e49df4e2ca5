import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Inline from '../../../components/Inline';
import ProgressBar from '../../../components/ProgressBar';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import useIsWide from '../../../hooks/useIsWide';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { colors, space } from '../../../themes';

/** How far the project's collectors are with signing in, and what a manager can do for them all. */
const CollectorsCard = ({ members, onAdd, onShowCards, onRenew }) => {
  const manages = useProject().allows('manageCollectors');
  const wide = useIsWide();
  const collectors = members.filter(({ isCollector, codeState }) => isCollector && codeState);
  const total = collectors.length;
  if (total === 0 && !manages) return null;

  const signedIn = collectors.filter(({ devices }) => devices > 0).length;
  const unused = collectors.filter(({ code }) => code);
  const expired = collectors.filter(
    ({ codeState, devices, canManage }) => canManage && codeState === 'expired' && devices === 0,
  );
  const progress = t('collectors.signedInOf', { signedIn, total });
  const buttonFor = (people, icon, textKey, onPress) =>
    people.length > 0 && (
      <Button
        kind='plain'
        compact
        icon={icon}
        title={t(textKey, { count: people.length })}
        onPress={() => onPress(people)}
      />
    );

  return (
    <Card style={[styles.card, wide && styles.columns]}>
      <Stack gap='sm' style={wide && styles.grows}>
        <Text variant='heading'>{t('collectors.title')}</Text>
        <Text variant='small'>{total > 0 ? progress : t('collectors.about')}</Text>
        {total > 0 && (
          <ProgressBar percent={(100 * signedIn) / total} label={progress} track={colors.page} />
        )}
      </Stack>
      {manages && (
        <Inline wrap style={wide && styles.buttons}>
          <Button
            kind='outlined'
            compact
            icon='qr-code-2'
            title={t('collectors.add')}
            onPress={onAdd}
          />
          {buttonFor(unused, 'print', 'collectors.unusedCards', onShowCards)}
          {buttonFor(expired, 'autorenew', 'collectors.renewExpired', onRenew)}
        </Inline>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { margin: space.lg, gap: space.md },
  columns: { flexDirection: 'row', alignItems: 'center', gap: space.xl },
  grows: { flex: 1 },
  buttons: { maxWidth: '60%', justifyContent: 'flex-end' },
});

export default CollectorsCard;
