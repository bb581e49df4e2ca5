import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import usePageHeading from '../hooks/usePageHeading';
import { t } from '../i18n';
import { colors, space, widths } from '../themes';
import { alignStart } from './Direction';
import IconButton from './IconButton';
import PageContext from './PageContext';
import SearchBox from './SearchBox';
import SyncIcon from './sync/SyncIcon';
import Text from './Text';

/** The sky-blue band at the top of every page. */
const PageHeader = ({ title, actions, search, ...own }) => {
  const given = useContext(PageContext);
  const onBack = own.onBack ?? given.onBack;
  const subtitle = own.subtitle ?? given.subtitle;
  const { top } = useSafeAreaInsets();
  const heading = usePageHeading(title);
  return (
    <View style={[styles.band, { paddingTop: top }]}>
      <View style={styles.line}>
        {onBack && <IconButton icon='arrow-back' label={t('common.back')} onPress={onBack} />}
        <View style={[styles.titles, !onBack && styles.indented]}>
          <Text
            ref={heading}
            variant='title'
            role='heading'
            aria-level={1}
            numberOfLines={1}
            style={alignStart}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant='small' numberOfLines={1} style={alignStart}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
        <SyncIcon />
        {given.tools}
      </View>
      {search && (
        <View style={styles.search}>
          <SearchBox label={search.label} value={search.query} onChangeText={search.setQuery} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  band: { backgroundColor: colors.band },
  line: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: space.xs },
  titles: { flex: 1, paddingVertical: space.xs },
  indented: { paddingStart: space.md },
  search: {
    width: '100%',
    maxWidth: widths.list,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
});

export default PageHeader;
