import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { pagesIn } from '../../../../domain/answers/pages';
import { outlineOf } from '../../../../domain/forms/outline';
import { t } from '../../../i18n';
import { colors } from '../../../themes';
import PageList from './PageList';

const MIN_PAGES = 4;

/** At a desk, the pages of a long form stand beside it. */
const PageRail = ({ interview, actions }) =>
  pagesIn(outlineOf(interview.form).root).length >= MIN_PAGES && (
    <View role='navigation' aria-label={t('fill.pageList')} style={styles.rail}>
      <PageList interview={interview} onGo={actions.go} />
    </View>
  );

const styles = StyleSheet.create({
  rail: { width: 280, borderEndWidth: 1, borderEndColor: colors.divider },
});

export default memo(PageRail);
