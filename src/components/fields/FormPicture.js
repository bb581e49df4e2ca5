import { createContext, useContext, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { formFile } from '../../api/publishedForms';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import { colors, space } from '../../themes';
import Sheet from '../Sheet';
import Touchable from '../Touchable';

/** The form whose files hold the pictures that its questions name. */
export const PicturesContext = createContext({});

/** Gives `(name) => file` for the pictures that the form has. One that is missing is left out. */
export const usePictureFinder = () => {
  const { id, files } = useContext(PicturesContext);
  return (name) => {
    const file = name && files?.find((one) => one.name === name && one.kind === 'picture');
    return file ? { formId: id, hash: file.hash, kind: file.kind } : undefined;
  };
};

/** A picture of the form. Its room is kept while it loads, so that nothing moves under a thumb. */
export const StoredPicture = ({ file, style }) => {
  const { data } = useRead(formFile, file);
  return (
    <View style={[styles.ground, style]} aria-hidden>
      {data && <Image source={data} resizeMode='contain' style={StyleSheet.absoluteFill} />}
    </View>
  );
};

/** A question's picture. A tap enlarges it, to show to the respondent. */
const FormPicture = ({ name, label }) => {
  const file = usePictureFinder()(name);
  const [open, setOpen] = useState(false);
  if (!file) return null;
  return (
    <>
      <Touchable label={t('fill.pictureFor', { label })} onPress={() => setOpen(true)}>
        <StoredPicture file={file} style={styles.inPage} />
      </Touchable>
      {open && (
        <Sheet title={t('fill.picture')} onClose={() => setOpen(false)} scroll={false} tall>
          <StoredPicture file={file} style={styles.full} />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.page },
  inPage: { height: 200, marginBottom: space.sm },
  full: { flex: 1, marginBottom: space.lg },
});

export default FormPicture;
