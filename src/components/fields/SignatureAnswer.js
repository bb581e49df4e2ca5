import { useState } from 'react';
import { Keyboard } from 'react-native';
import { t } from '../../i18n';
import Signature from '../answers/Signature';
import Button from '../Button';
import Stack from '../Stack';
import NoRoomForPhotos from './NoRoomForPhotos';
import ProblemLine from './ProblemLine';
import SignatureSheet from './SignatureSheet';

export const clearSignatureQuestion = () => ({
  title: t('fill.signature.remove'),
  message: t('fill.photo.removeMessage'),
  action: t('common.remove'),
});

/** A signature is a photo that is drawn. A stored one changes only when another is accepted. */
const SignatureAnswer = ({ value, error, heldBy, onChange, onLeave, onGo }) => {
  const [signing, setSigning] = useState(false);
  const [photo] = value ?? [];
  return (
    <Stack gap='sm'>
      {photo && <Signature photo={photo} />}
      {heldBy && !photo ? (
        <NoRoomForPhotos {...{ heldBy, onGo }} isNeeded />
      ) : (
        <Button
          kind='tinted'
          icon='draw'
          title={t(photo ? 'fill.signature.again' : 'fill.signature.sign')}
          onPress={() => {
            Keyboard.dismiss();
            setSigning(true);
          }}
        />
      )}
      <ProblemLine text={error} />
      {signing && (
        <SignatureSheet
          onClose={() => setSigning(false)}
          onStored={(name) => {
            setSigning(false);
            onChange([`local:${name}`]);
            onLeave();
          }}
        />
      )}
    </Stack>
  );
};

export default SignatureAnswer;
