import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { phone } from '../phone';
import { appFolder } from './RNFSManager';
import { holds } from './RNPermissions';

export default {
  /** Takes the next of `phone.photos`, or is cancelled. With `phone.cameraStaysOpen` it never returns. */
  launchCamera: (options, answer) => {
    if (!holds('CAMERA')) {
      answer({ errorCode: 'others', errorMessage: 'The camera permission is not granted' });
      return;
    }
    const scene = phone.photos.shift();
    const fileName = `rn_image_picker_lib_temp_${randomUUID()}.jpg`;
    const file = `${appFolder('cache')}/${fileName}`;
    // The picker makes an empty file for the camera app to fill, and deletes it on cancel.
    if (scene || phone.cameraStaysOpen) writeFileSync(file, scene ? readFileSync(scene) : '');

    if (phone.cameraStaysOpen) phone.cameraIsOpen = true;
    else if (scene) answer({ assets: [{ uri: `file://${file}`, fileName, type: 'image/jpeg' }] });
    else answer({ didCancel: true });
  },
};
