import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import { colors, sizes, space } from '../../themes';
import Icon from '../Icon';
import Text from '../Text';
import { gridOf, pixelOf, scaleBarOf } from './camera';

const FLAG_SIZE = 22;

const Degrees = ({ value, sides }) => (
  <Text variant='caption' color='muted' style={styles.degrees}>
    {t(`map.${sides[Number(value < 0)]}`, { degrees: formatNumber(Math.abs(value), 6) })}
  </Text>
);

/** Lines of latitude and longitude, which stand in for the land. */
export const Grid = ({ camera }) => {
  const { latitudes, longitudes } = gridOf(camera);
  return (
    <View aria-hidden style={styles.layer}>
      {latitudes.map((lat) => (
        <View
          key={`lat ${lat}`}
          style={[styles.across, { top: pixelOf(camera, { lat, lng: 0 }).top }]}
        >
          <Degrees value={lat} sides={['north', 'south']} />
        </View>
      ))}
      {longitudes.map((lng) => (
        <View key={lng} style={[styles.down, { left: pixelOf(camera, { lat: 0, lng }).left }]}>
          <Degrees value={lng} sides={['east', 'west']} />
        </View>
      ))}
    </View>
  );
};

/** The named sites and the scale bar. A name stands clear of a cluster on its site. */
export const Landmarks = ({ camera, sites }) => {
  const { metres, length } = scaleBarOf(camera);
  return (
    <View style={styles.layer}>
      {sites.map((site) => (
        <View
          key={`${site.name} ${site.lat} ${site.lng}`}
          style={[styles.site, pixelOf(camera, site)]}
        >
          <Icon name='flag' size={FLAG_SIZE} />
          <Text variant='caption' numberOfLines={1} style={styles.name}>
            {site.name}
          </Text>
        </View>
      ))}
      <View style={[styles.scale, { width: length }]}>
        <Text variant='caption' numberOfLines={1} style={styles.distance}>
          {metres < 1000 ? `${formatNumber(metres)} m` : `${formatNumber(metres / 1000)} km`}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  across: { position: 'absolute', left: 0, right: 0, borderTopWidth: 1, borderColor: colors.grid },
  down: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 100,
    borderLeftWidth: 1,
    borderColor: colors.grid,
  },
  degrees: { paddingHorizontal: space.xs },
  // The foot of the flag's pole is on the spot.
  site: {
    position: 'absolute',
    width: 200,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -5,
    marginTop: 3 - FLAG_SIZE,
  },
  name: {
    flexShrink: 1,
    marginLeft: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: sizes.corner,
    fontWeight: '600',
    backgroundColor: colors.page,
  },
  scale: {
    position: 'absolute',
    // Clear of the latitudes.
    left: 72,
    bottom: space.md,
    height: 8,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: colors.ink,
  },
  distance: { position: 'absolute', left: space.xs, bottom: 2, width: 100 },
});
