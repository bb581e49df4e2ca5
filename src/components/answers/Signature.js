import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { colors } from '../../themes';
import Photo from './Photo';

/** A drawn photo, shown whole. */
const Signature = ({ photo }) => (
  <Photo photo={photo} label={t('fill.signature.title')} fit='contain' style={styles.frame} />
);

const styles = StyleSheet.create({
  frame: {
    height: 140,
    maxWidth: 330,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
});

export default Signature;
