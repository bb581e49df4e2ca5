import { useEffect, useEffectEvent } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_ACCURACY_M } from '../../../domain/answers/accuracy';
import { isExcellent, pointFrom } from '../../../domain/answers/fixes';
import { t } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import { colors, space, tones } from '../../themes';
import { accuracyText } from '../answers/PointSummary';
import Button from '../Button';
import Icon from '../Icon';
import Notice from '../Notice';
import Sheet from '../Sheet';
import Text from '../Text';
import AccessNotice from './AccessNotice';
import useFixSearch from './useFixSearch';

const clockText = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

const LONG_SEARCH_SECONDS = 60;

const QUALITIES = { noFix: tones.info, poor: tones.warning, good: tones.good };

const qualityOf = (point) => {
  if (!point) return 'noFix';
  return point.lowAccuracyAccepted ? 'poor' : 'good';
};

/** Searches for a position, showing how good it is so far. The receiver stops when it closes. */
const GpsSheet = ({ isApproximate, onAccept, onDenied, onClose }) => {
  const { best, isOff, seconds, retry } = useFixSearch({ onDenied });
  const point = best && pointFrom(best);
  const quality = qualityOf(point);
  const { color, tint, icon } = QUALITIES[quality];
  const isStuck = isOff && !point;

  const accept = useEffectEvent(() => onAccept(point));
  useEffect(() => {
    if (best && isExcellent(best)) accept();
  }, [best]);

  // The override has a place of its own, so that it never appears under a thumb aiming to accept.
  const footer = isStuck ? (
    <Button title={t('fill.tryAgain')} onPress={retry} />
  ) : (
    <>
      {quality === 'poor' && (
        <Button kind='outlined' title={t('fill.gps.acceptLow')} onPress={() => onAccept(point)} />
      )}
      <Button
        title={t('fill.gps.accept')}
        disabled={quality !== 'good'}
        onPress={() => onAccept(point)}
      />
    </>
  );

  return (
    <Sheet title={t('fill.gps.title')} onClose={onClose} footer={footer}>
      {isStuck ? (
        <Notice tone='error' icon='location-off' text={t('fill.gps.off')} />
      ) : (
        <View style={styles.centre}>
          <View
            role='img'
            aria-label={point ? accuracyText(point) : t('fill.gps.title')}
            style={[styles.dial, { borderColor: color, backgroundColor: tint }]}
          >
            {point ? (
              <>
                <Icon name={icon} size={28} color={color} />
                <Text variant='display' maxFontSizeMultiplier={1.2}>
                  {t('fill.gps.metres', {
                    metres: point.accuracyM ? formatNumber(point.accuracyM) : '?',
                  })}
                </Text>
              </>
            ) : (
              <ActivityIndicator size='large' color={colors.ink} aria-hidden />
            )}
          </View>
          <Text variant='strong' aria-live='polite' style={styles.advice}>
            {t(`fill.gps.${quality}`, { max: MAX_ACCURACY_M })}
          </Text>
          <Text variant='small' color='muted'>
            {t('fill.gps.elapsed', { time: clockText(seconds) })}
          </Text>
        </View>
      )}
      {!isStuck && quality !== 'good' && seconds >= LONG_SEARCH_SECONDS && (
        <Notice text={t(point ? 'fill.gps.stillPoor' : 'fill.gps.stillNoFix')} />
      )}
      {isApproximate && <AccessNotice tone='warning' text={t('fill.gps.approximate')} />}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  centre: { alignItems: 'center', gap: space.md },
  dial: {
    width: 160,
    height: 160,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 80,
    borderWidth: 6,
  },
  advice: { textAlign: 'center' },
});

export default GpsSheet;
