import { PLACEHOLDERS } from '../../../domain/notifications/templates';
import Button from '../../components/Button';
import Inline from '../../components/Inline';
import Stack from '../../components/Stack';
import TextField from '../../components/TextField';
import { t } from '../../i18n';
import { defaultTemplate } from './wording';

/** A rule's message, with a button that adds each of the trigger's placeholders. */
const TemplateField = ({ trigger, value, onChange, error }) => (
  <Stack gap='xs'>
    <TextField
      label={t('notifications.rules.message')}
      hint={t('notifications.rules.messageHint')}
      placeholder={defaultTemplate(trigger)}
      multiline
      {...{ value, error }}
      onChangeText={onChange}
    />
    <Inline wrap gap='xs'>
      {PLACEHOLDERS[trigger].map((name) => (
        <Button
          key={name}
          kind='plain'
          compact
          icon='add'
          title={t(`notifications.placeholders.${name}`)}
          onPress={() => onChange(`${value.replace(/\S$/, '$& ')}{${name}}`)}
        />
      ))}
    </Inline>
  </Stack>
);

export default TemplateField;
