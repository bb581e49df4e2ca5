import { putFile } from '../../../../domain/forms/editing/sharedLists';
import { storeFormFile } from '../../../api/xlsform';
import { pickFile } from '../../../device/filePicker';
import useAttempt from '../../../hooks/useAttempt';
import useWrite from '../../../redux/useWrite';
import { rethrowTranslated } from '../xlsform/wording';
import { useEditor } from './editorHooks';

/** An attempt that asks for a picture and adds it to the form, in one step with `place(draft, name)`. */
const usePictureUpload = (place) => {
  const editor = useEditor();
  const store = useWrite(storeFormFile);
  return useAttempt(async () => {
    const picked = await pickFile(['jpg', 'jpeg', 'png', 'webp']);
    if (!picked) return;
    const { id, files = [] } = editor.formNow();
    const { file } = (await store({ id, name: picked.name, file: picked }).catch(rethrowTranslated))
      .data;
    // Two different pictures are often both called image.jpg.
    const isTaken = files.some(({ name, hash }) => name === file.name && hash !== file.hash);
    const name = isTaken ? `${file.hash.slice(0, 6)}-${file.name}` : file.name;
    editor.edit((draft) => place(putFile(draft, { ...file, name }), name));
  });
};

export default usePictureUpload;
