import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import { formatDay } from '../../../i18n/format';
import { colors, space } from '../../../themes';
import PassOnButton from '../PassOnButton';
import { qrPath } from './qrPath';

const QR_SIDE = 132;

/** A card on the screen, from where it can be scanned as from paper, or sent as a link. */
const SignInCard = ({ card: { name, code, link, expiresAt } }) => {
  const { size, path } = qrPath(link);
  return (
    <Card outlined style={styles.card}>
      <View role='img' aria-label={t('collectors.qrCode', { name })}>
        <Svg width={QR_SIDE} height={QR_SIDE} viewBox={`0 0 ${size} ${size}`}>
          <Path d={path} fill={colors.ink} />
        </Svg>
      </View>
      <View style={styles.words}>
        <Text variant='strong'>{name}</Text>
        <Text variant='title' selectable style={styles.code}>
          {code}
        </Text>
        <Text variant='caption' color='muted'>
          {t('collectors.until', { date: formatDay(expiresAt) })}
        </Text>
        <PassOnButton kind='plain' link={link} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  words: { flex: 1, gap: space.xs, paddingTop: space.sm },
  code: { fontWeight: '700' },
});

export default memo(SignInCard);
