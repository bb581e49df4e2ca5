import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { isGridHeading } from '../../../../domain/answers/pages';
import { parsePath } from '../../../../domain/answers/paths';
import Badge from '../../../components/Badge';
import Icon from '../../../components/Icon';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { t } from '../../../i18n';
import { colors, sizes, space } from '../../../themes';
import { pageHolds, topOf } from './places';
import useWatched from './useWatched';
import { pageTitle } from './wording';

const progressOf = ({ filling }, { key, field }, rowPath) => {
  const path = [...rowPath, key];
  if (!filling.isShown(path)) return [];
  if (!field) return filling.rowsAt(path).map((row) => filling.progress(row.path));
  if (field.type === 'note' || isGridHeading(field) || filling.isReadOnly(path)) return [];
  return { answered: Number(filling.valueAt(path) !== undefined), total: 1 };
};

const aboutPage = (interview, page, row) => {
  const rowPath = parsePath(row);
  const holds = (path) => pageHolds(page, rowPath, path);
  const parts = page.nodes.flatMap((node) => progressOf(interview, node, rowPath));
  const sum = (name) => parts.reduce((total, part) => total + part[name], 0);
  const current = interview.position.value;
  return {
    title: pageTitle(interview, page, rowPath),
    answered: sum('answered'),
    total: sum('total'),
    count: interview.toFix.value.filter(({ path }) => holds(path)).length,
    isCurrent: Boolean(current.page) && holds(topOf(current.page, current.rowPath)),
  };
};

/** One line in a list of places to go. */
export const PlaceLink = ({ icon, color, title, isCurrent, onPress, children }) => (
  <Touchable
    aria-current={isCurrent ? 'step' : undefined}
    onPress={onPress}
    style={[styles.link, isCurrent && styles.current]}
  >
    <Icon name={icon} color={color} />
    <Stack gap='xs' style={styles.words}>
      <Text variant='strong' numberOfLines={3}>
        {title}
      </Text>
      {children}
    </Stack>
  </Touchable>
);

/** Leads to a page, and says how far it has been answered. */
const PageLink = ({ interview, page, row, number, onGo }) => {
  const { title, answered, total, count, isCurrent } = useWatched(aboutPage, interview, page, row);
  const isDone = total > 0 && answered === total && count === 0;
  return (
    <PlaceLink
      icon={isDone ? 'check-circle' : 'radio-button-unchecked'}
      color={isDone ? colors.good : colors.muted}
      title={title || t('fill.page', { number })}
      isCurrent={isCurrent}
      onPress={() => onGo(topOf(page, parsePath(row)))}
    >
      {total > 0 && (
        <Text variant='small' color='muted'>
          {t('fill.answeredOf', { answered, total })}
        </Text>
      )}
      {count > 0 && <Badge tone='error' text={t('fill.toFix', { count })} />}
    </PlaceLink>
  );
};

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  current: { backgroundColor: colors.card },
  words: { flex: 1 },
});

export default memo(PageLink);
