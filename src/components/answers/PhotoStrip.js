import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { afterModalCloses } from '../../device/modals';
import { t } from '../../i18n';
import { space } from '../../themes';
import Button from '../Button';
import Inline from '../Inline';
import Sheet from '../Sheet';
import Touchable from '../Touchable';
import Photo from './Photo';

const nameOf = (index) => t('fill.photo.numbered', { number: index + 1 });

/** Thumbnails that open a full view, unless `inert`. `onRetake` and `onRemove` get a photo's index. */
const PhotoStrip = ({ photos, inert, onRetake, onRemove }) => {
  const [open, setOpen] = useState(null);
  const closeAnd = (action) => () => {
    setOpen(null);
    afterModalCloses(() => action(open));
  };

  return (
    <Inline wrap>
      {photos.map((photo, index) => {
        const thumbnail = <Photo photo={photo} label={nameOf(index)} style={styles.thumbnail} />;
        // The same picture may stand twice in an answer, under one address.
        const key = `${index} ${photo}`;
        return inert ? (
          <View key={key}>{thumbnail}</View>
        ) : (
          <Touchable key={key} label={nameOf(index)} onPress={() => setOpen(index)}>
            {thumbnail}
          </Touchable>
        );
      })}
      {open !== null && (
        <Sheet
          title={nameOf(open)}
          onClose={() => setOpen(null)}
          scroll={false}
          tall
          footer={
            onRemove && (
              <Inline>
                <Button
                  kind='outlined'
                  icon='delete-outline'
                  title={t('common.remove')}
                  onPress={closeAnd(onRemove)}
                  style={styles.half}
                />
                <Button
                  kind='outlined'
                  icon='photo-camera'
                  title={t('fill.photo.retake')}
                  onPress={closeAnd(onRetake)}
                  style={styles.half}
                />
              </Inline>
            )
          }
        >
          <Photo photo={photos[open]} label={nameOf(open)} fit='contain' style={styles.full} />
        </Sheet>
      )}
    </Inline>
  );
};

const styles = StyleSheet.create({
  thumbnail: { width: 104, height: 104 },
  full: { flex: 1, marginHorizontal: space.lg, marginBottom: space.lg },
  half: { flex: 1 },
});

export default PhotoStrip;
