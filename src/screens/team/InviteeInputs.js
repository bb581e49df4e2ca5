import Button from '../../components/Button';
import EmailField from '../../components/EmailField';
import SelectField from '../../components/SelectField';
import Stack from '../../components/Stack';
import { t } from '../../i18n';
import { roleOptions } from './roleOptions';

/** The inputs for `useInvitees`. */
const InviteeInputs = ({ invitees: { rows, addRow, changeRow }, errors }) => (
  <>
    {rows.map(({ key, emails, role }) => (
      <Stack key={key} gap='md'>
        <EmailField
          label={t('team.emails')}
          hint={key === 0 ? t('team.emailsHint') : undefined}
          autoComplete='off'
          value={emails}
          error={errors[key]}
          onChangeText={(text) => changeRow(key, { emails: text })}
          multiline
        />
        <SelectField
          label={t('team.role')}
          hint={t(`team.roleHints.${role}`)}
          options={roleOptions()}
          value={role}
          onChange={(chosen) => changeRow(key, { role: chosen })}
        />
      </Stack>
    ))}
    <Button kind='plain' compact icon='add' title={t('team.anotherRole')} onPress={addRow} />
  </>
);

export default InviteeInputs;
