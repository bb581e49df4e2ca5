import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { localPhotoName } from '../../../domain/localPhotos';
import { displayUri } from '../../device/photoFiles';
import { t } from '../../i18n';
import useAuthorizedImage from '../../redux/useAuthorizedImage';
import { colors, sizes, space } from '../../themes';
import Icon from '../Icon';
import Text from '../Text';

const Picture = ({ source, absence, label, fit = 'cover', style }) => {
  const [failedUri, setFailedUri] = useState();
  const shows = source && source.uri !== failedUri;
  return (
    <View style={[styles.frame, style]}>
      {shows ? (
        <Image
          source={source}
          aria-label={label}
          resizeMode={fit}
          // Android otherwise holds every thumbnail in memory at full size.
          resizeMethod='resize'
          onError={() => setFailedUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Icon name='image' color={colors.muted} />
          <Text variant='caption' style={styles.absence}>
            {source ? t('fill.photo.notLoaded') : absence}
          </Text>
        </>
      )}
    </View>
  );
};

const LocalPhoto = ({ name, ...picture }) => {
  const [uri, setUri] = useState();
  useEffect(() => {
    displayUri(name).then(setUri, () => setUri(null));
  }, [name]);
  const absence = uri === null ? t('fill.photo.missing') : '';
  return <Picture source={uri && { uri }} absence={absence} {...picture} />;
};

const UploadedPhoto = ({ url, ...picture }) => (
  <Picture source={useAuthorizedImage(url)} absence={t('fill.photo.notLoaded')} {...picture} />
);

/** One photo of an answer, whether it is still on this device or has been uploaded. */
const Photo = ({ photo, ...picture }) => {
  const name = localPhotoName(photo);
  return name ? (
    <LocalPhoto key={name} name={name} {...picture} />
  ) : (
    <UploadedPhoto url={photo} {...picture} />
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    overflow: 'hidden',
    borderRadius: sizes.corner,
    backgroundColor: colors.quietTint,
  },
  absence: { textAlign: 'center' },
});

export default Photo;
