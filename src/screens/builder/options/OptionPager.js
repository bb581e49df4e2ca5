import { StyleSheet } from 'react-native';
import IconButton from '../../../components/IconButton';
import Inline from '../../../components/Inline';
import SearchBox from '../../../components/SearchBox';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import { PAGE_SIZE } from './useOptionPage';

const OptionPager = ({ page: { shown, start, total, setStart, query, search } }) => {
  const end = start + shown.length;
  const [from, to, all] = [Math.min(start + 1, end), end, total].map((count) =>
    formatNumber(count),
  );
  return (
    <Inline wrap>
      <SearchBox
        label={t('builder.options.search')}
        dataSet={{ ownKeys: true }}
        value={query}
        onChangeText={search}
        style={styles.search}
      />
      <Inline gap='xs'>
        <IconButton
          icon='chevron-left'
          label={t('builder.options.previous')}
          disabled={start === 0}
          onPress={() => setStart(Math.max(0, start - PAGE_SIZE))}
        />
        <Text variant='small' color='muted' role='status'>
          {t('builder.options.range', { from, to, all })}
        </Text>
        <IconButton
          icon='chevron-right'
          label={t('builder.options.next')}
          disabled={end >= total}
          onPress={() => setStart(end)}
        />
      </Inline>
    </Inline>
  );
};

const styles = StyleSheet.create({ search: { flexGrow: 1, flexBasis: 200 } });

export default OptionPager;
