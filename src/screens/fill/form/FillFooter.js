import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortened } from '../../../../domain/answers/overview';
import { rowNameAt } from '../../../components/answers/wording';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Inline from '../../../components/Inline';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { t } from '../../../i18n';
import { colors, sizes, space, tones, widths } from '../../../themes';
import { pageHolds, SUMMARY } from './places';
import useWatched from './useWatched';

const Shortcut = ({ tone, icon, text, onPress }) => {
  const { color, tint } = tones[tone];
  return (
    <Touchable onPress={onPress} style={{ backgroundColor: tint }}>
      <Inline style={[styles.column, styles.shortcut]}>
        <Icon name={icon} size={20} color={color} />
        <Text variant='strong' aria-live='polite' style={[styles.wide, { color }]}>
          {text}
        </Text>
        <Icon name='chevron-right' color={color} />
      </Inline>
    </Touchable>
  );
};

const NEXT_TITLES = { page: 'fill.next', list: 'common.done', summary: 'fill.review' };
const MAX_NAME_ON_BUTTON = 14;

const nextTitle = (interview) => {
  const { kind, path } = interview.nextStop();
  if (kind !== 'row') return t(NEXT_TITLES[kind]);
  const [name] = rowNameAt(interview.source(), path).split(' · ');
  return t('fill.rows.next', { name: shortened(name, MAX_NAME_ON_BUTTON) });
};

const waysOn = (interview) => {
  const { rowPath, pages, page } = interview.position.value;
  const isInRow = rowPath.length > 0;
  return {
    title: page && nextTitle(interview),
    step: interview.trail.visit.value.number,
    canGoBack: isInRow || page !== pages[0],
    canJump: isInRow || pages.length > 1,
  };
};

const Controls = memo(({ interview, actions, submitTitle, isSubmitting, submitError }) => {
  const { title, step, canGoBack, canJump } = useWatched(waysOn, interview);
  const isSummary = !title;
  const main = isSummary
    ? { title: t('fill.previous'), kind: 'tinted', icon: 'chevron-left', disabled: !canGoBack }
    : { title };
  return (
    <View style={[styles.column, styles.controls]}>
      {/* Submit stands above where Next was, so that a double tap cannot skip the summary. */}
      {isSummary && (
        <>
          <ErrorNotice error={submitError} />
          <Button
            title={submitTitle ?? t('fill.submit')}
            icon='send'
            busy={isSubmitting}
            onPress={actions.submit}
          />
        </>
      )}
      <Inline>
        {canGoBack && !isSummary && (
          <IconButton
            icon='chevron-left'
            label={t('fill.previous')}
            onPress={actions.previous}
            style={styles.square}
          />
        )}
        {canJump && (
          <IconButton
            icon='format-list-numbered'
            label={t('fill.pages')}
            onPress={actions.jump}
            style={styles.square}
          />
        )}
        <Button
          {...main}
          step={step}
          onPress={isSummary ? actions.previous : actions.next}
          style={styles.wide}
        />
      </Inline>
    </View>
  );
});

const percentOf = ({ filling }) => {
  const { answered, total } = filling.progress();
  return Math.round((100 * answered) / Math.max(total, 1));
};

/** The bar moves once the answer has been shown. */
const Progress = ({ interview }) => {
  const percent = useDeferredValue(useWatched(percentOf, interview));
  return useMemo(
    () => <ProgressBar label={t('fill.progress')} percent={percent} style={styles.progress} />,
    [percent],
  );
};

/** Problems on this page speak for themselves, until the user has been to the summary. */
const shortcutsOf = (interview) => {
  const { rowPath, page } = interview.position.value;
  if (!page) return {};
  const hasSeenSummary = interview.trail.hasSeenSummary.value;
  const toFix = interview.toFix.value;
  const needsStrip = toFix.some(({ path }) => hasSeenSummary || !pageHolds(page, rowPath, path));
  if (needsStrip) return { count: toFix.length };
  return { toSummary: hasSeenSummary && interview.nextStop().kind !== 'summary' };
};

/** The way on and back, always under the thumb. */
const FillFooter = ({ interview, actions, ...submitting }) => {
  const { count, toSummary } = useWatched(shortcutsOf, interview);
  return (
    <View>
      {count > 0 && (
        <Shortcut
          tone='error'
          icon='error'
          text={t('fill.toFix', { count })}
          onPress={actions.jump}
        />
      )}
      {toSummary && (
        <Shortcut
          tone='info'
          icon='fact-check'
          text={t('fill.backToSummary')}
          onPress={() => actions.go([SUMMARY])}
        />
      )}
      <Progress interview={interview} />
      <Controls {...{ interview, actions, ...submitting }} />
    </View>
  );
};

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: widths.reading,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  shortcut: { minHeight: sizes.target },
  progress: { height: 4, borderRadius: 0 },
  controls: { gap: space.sm, paddingVertical: space.sm },
  square: { width: sizes.control, height: sizes.control, backgroundColor: colors.card },
  wide: { flex: 1 },
});

export default memo(FillFooter);
