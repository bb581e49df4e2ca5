import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { parsePath } from '../../../../domain/answers/paths';
import RichText from '../../../components/fields/RichText';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import { space } from '../../../themes';
import useWatched from './useWatched';
import { pageTitle } from './wording';

const topOfPage = (interview, page, row) => {
  const { filling, position } = interview;
  const { pages } = position.value;
  const { section, parent, key } = page.holder;
  const rowPath = parsePath(row);
  const isOwnSection = section && key !== rowPath.at(-2);
  const outer = isOwnSection && !parent.isRepeat && parent.section;
  const opensSection = page === pages.find(({ holder }) => holder === page.holder);
  return {
    number: pages.indexOf(page) + 1,
    total: pages.length,
    title: pageTitle(interview, page, rowPath),
    outerTitle: outer ? filling.plainTextOf(outer, 'title', rowPath) : '',
    hint: isOwnSection && opensSection ? filling.textOf(section, 'hint', rowPath) : undefined,
  };
};

/** A page's number, its title below that of the section around it, and its hint. */
const PageTop = ({ ref, interview, page, row, notices }) => {
  const { number, total, title, outerTitle, hint } = useWatched(topOfPage, interview, page, row);
  return (
    <View ref={ref} tabIndex={-1} style={styles.top}>
      {notices}
      {total > 1 && (
        <Text variant='small' color='muted' aria-live='polite'>
          {t('fill.pageOf', { number, total })}
        </Text>
      )}
      {outerTitle && outerTitle !== title ? (
        <Text variant='small' numberOfLines={2}>
          {outerTitle}
        </Text>
      ) : null}
      {title ? (
        <Text variant='title' role='heading' aria-level={2}>
          {title}
        </Text>
      ) : null}
      <RichText spans={hint} variant='small' color='muted' />
    </View>
  );
};

const styles = StyleSheet.create({
  top: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

export default memo(PageTop);
