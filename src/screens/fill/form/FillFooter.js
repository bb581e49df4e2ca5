import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { usePartOf } from './useFilling';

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

const Controls = memo(({ moves, pageIndex, pageCount, isSubmitting, submitError }) => {
  const isSummary = pageIndex === pageCount;
  const main = isSummary
    ? { title: t('fill.previous'), kind: 'tinted', icon: 'chevron-left', disabled: pageCount === 0 }
    : { title: t(pageIndex + 1 < pageCount ? 'fill.next' : 'fill.review') };
  return (
    <View style={[styles.column, styles.controls]}>
      {/* Submit stands above where Next was, so that a double tap cannot skip the summary. */}
      {isSummary && (
        <>
          <ErrorNotice error={submitError} />
          <Button title={t('fill.submit')} icon='send' busy={isSubmitting} onPress={moves.submit} />
        </>
      )}
      <Inline>
        {pageIndex > 0 && !isSummary && (
          <IconButton
            icon='chevron-left'
            label={t('fill.previous')}
            onPress={moves.previous}
            style={styles.square}
          />
        )}
        {pageCount > 1 && (
          <IconButton
            icon='format-list-numbered'
            label={t('fill.pages')}
            onPress={moves.jump}
            style={styles.square}
          />
        )}
        <Button
          {...main}
          step={pageIndex}
          onPress={isSummary ? moves.previous : moves.next}
          style={styles.wide}
        />
      </Inline>
    </View>
  );
});

const percentOf = ({ progress: { answered, total } }) =>
  Math.round((100 * answered) / Math.max(total, 1));

/** The bar moves once the answer has been shown. */
const Progress = ({ filling }) => {
  const percent = useDeferredValue(usePartOf(filling, percentOf));
  return useMemo(
    () => <ProgressBar label={t('fill.progress')} percent={percent} style={styles.progress} />,
    [percent],
  );
};

/** Problems on this page speak for themselves, until the user has been to the summary. */
const countToFix = ({ page, toFix, hasSeenSummary }) =>
  page && toFix.some((field) => hasSeenSummary || !page.fields.includes(field)) ? toFix.length : 0;

/** The way on and back, always under the thumb. The summary's `pageIndex` is `pageCount`. */
const FillFooter = ({ filling, moves, ...submitting }) => {
  const pageIndex = usePartOf(filling, ({ position }) => position);
  const pageCount = usePartOf(filling, ({ pages }) => pages.length);
  const hasSeenSummary = usePartOf(filling, (view) => view.hasSeenSummary);
  const toFixCount = usePartOf(filling, countToFix);
  return (
    <View>
      {toFixCount > 0 && (
        <Shortcut
          tone='error'
          icon='error'
          text={t('fill.toFix', { count: toFixCount })}
          onPress={moves.jump}
        />
      )}
      {toFixCount === 0 && hasSeenSummary && pageIndex + 1 < pageCount && (
        <Shortcut
          tone='info'
          icon='fact-check'
          text={t('fill.backToSummary')}
          onPress={moves.summary}
        />
      )}
      <Progress filling={filling} />
      <Controls {...{ moves, pageIndex, pageCount, ...submitting }} />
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
