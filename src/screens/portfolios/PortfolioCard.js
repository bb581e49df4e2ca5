import { StyleSheet, View } from 'react-native';
import { changePortfolio } from '../../api/portfolios';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import MenuButton from '../../components/MenuButton';
import Text from '../../components/Text';
import { toastError } from '../../components/toast';
import Touchable from '../../components/Touchable';
import UnsentMark from '../../components/UnsentMark';
import { t } from '../../i18n';
import { formatPercent } from '../../i18n/format';
import useWrite from '../../redux/useWrite';
import { space } from '../../themes';

/** A portfolio's summary. With `onRename`, it also has the menu that manages it. */
const PortfolioCard = ({ portfolio, onPress, onRename }) => {
  const { id, name, archived, projectCount, shareOnTrack, unsent } = portfolio;
  const save = useWrite(changePortfolio);
  const toggleArchived = () =>
    save({ id, name, change: { archived: !archived } }).catch(toastError);
  const share = Number.isFinite(shareOnTrack) ? formatPercent(shareOnTrack) : '–';

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.body}>
        <Text variant='heading'>{name}</Text>
        <Text variant='small'>{t('portfolios.projectCount', { count: projectCount })}</Text>
        <Text variant='small'>{t('portfolios.onTrack', { share })}</Text>
        {archived && <Badge tone='quiet' icon='archive' text={t('portfolios.archived')} />}
        {unsent && <UnsentMark />}
      </Touchable>
      {onRename && (
        <View>
          <MenuButton
            name={name}
            items={[
              { icon: 'edit', label: t('common.rename'), onPress: onRename },
              archived
                ? { icon: 'unarchive', label: t('portfolios.restore'), onPress: toggleArchived }
                : { icon: 'archive', label: t('portfolios.archive'), onPress: toggleArchived },
            ]}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', padding: space.xs, gap: 0 },
  body: { flex: 1, gap: space.xs, padding: space.md },
});

export default PortfolioCard;
