import { StyleSheet } from 'react-native';
import { updateItem } from '../../../../domain/forms/editing/items';
import { dropUnusedPicture } from '../../../../domain/forms/editing/sharedLists';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Inline from '../../../components/Inline';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import { useEditor, useEditorState, useSetting } from '../state/editorHooks';
import usePictureUpload from '../state/usePictureUpload';

/** The picture that is shown with a label. */
const PictureEditor = ({ id }) => {
  const editor = useEditor();
  const name = useSetting(id, 'picture');
  const isStored = useEditorState(({ draft }) =>
    draft.settings.files?.some((file) => file.name === name),
  );
  const withPicture = (draft, picture) =>
    dropUnusedPicture(updateItem(draft, id, { picture }), name);
  const upload = usePictureUpload(withPicture);
  return (
    <Stack gap='xs'>
      {name ? (
        <Inline>
          <Icon name='image' />
          <Text color={isStored ? 'ink' : 'warning'} style={styles.name}>
            {isStored ? name : t('builder.picture.missing', { name })}
          </Text>
          <IconButton
            icon='close'
            label={t('builder.picture.remove')}
            onPress={() => editor.edit((draft) => withPicture(draft))}
          />
        </Inline>
      ) : null}
      <Button
        kind='plain'
        compact
        icon='add-photo-alternate'
        title={t(isStored ? 'builder.picture.replace' : 'builder.picture.add')}
        busy={upload.busy}
        onPress={upload.run}
      />
      <ErrorNotice error={upload.error} />
    </Stack>
  );
};

const styles = StyleSheet.create({ name: { flex: 1 } });

export default PictureEditor;
