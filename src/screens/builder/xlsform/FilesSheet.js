import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import RowList from '../../../components/RowList';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import { space } from '../../../themes';
import FileCard from './FileCard';

/** Asks for each of the `files` that an imported form uses, of which some may still be `missing`. */
const FilesSheet = ({ files, missing, onClose }) => (
  <Sheet
    title={t('xlsform.files.title')}
    scroll={false}
    onClose={onClose}
    footer={
      <Button
        kind={missing.length > 0 ? 'plain' : 'main'}
        title={t(missing.length > 0 ? 'xlsform.files.later' : 'common.done')}
        onPress={onClose}
      />
    }
  >
    <RowList
      items={files}
      header={<Text style={styles.explanation}>{t('xlsform.files.explanation')}</Text>}
      renderRow={(file) => <FileCard wanted={file} />}
    />
  </Sheet>
);

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});

export default FilesSheet;
