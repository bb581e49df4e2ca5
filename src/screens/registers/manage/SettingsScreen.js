import { useMemo, useState } from 'react';
import { FREQUENCIES } from '../../../../domain/calendar';
import { LABEL, valueOf } from '../../../../domain/registers/register';
import { compareNames } from '../../../../domain/typed/compareNames';
import { changeRegister, deleteRegister } from '../../../api/registers';
import Card from '../../../components/Card';
import { confirm } from '../../../components/confirm';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import Page from '../../../components/Page';
import SelectField from '../../../components/SelectField';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import { toast, toastError } from '../../../components/toast';
import useAttempt, { checkInputs } from '../../../hooks/useAttempt';
import useConfirmLeaving from '../../../hooks/useConfirmLeaving';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import useWrite from '../../../redux/useWrite';
import SeveralField from '../../builder/SeveralField';
import WithRegister from '../WithRegister';
import { propertyTitle, words } from '../wording';

const propertyOptions = (names) => names.map((value) => ({ value, label: propertyTitle(value) }));

const Part = ({ name, children }) => (
  <Card outlined>
    <Text variant='heading' role='heading' aria-level={2}>
      {words(`settings.${name}`)}
    </Text>
    <Stack>
      <Text variant='small' color='muted'>
        {words(`settings.${name}Help`)}
      </Text>
      {children}
    </Stack>
  </Card>
);

/** A picker of areas for each of the project's field staff. */
const Areas = ({ property, areas, entries, onChange }) => {
  const { members } = useProject().project;
  const options = useMemo(() => {
    const values = new Set([
      ...entries.map((entry) => valueOf(entry, property)),
      ...Object.values(areas).flat(),
    ]);
    return [...values]
      .filter(Boolean)
      .sort(compareNames)
      .map((value) => ({ value, label: value }));
  }, [entries, property, areas]);
  return members
    .filter(({ role }) => role === 'field')
    .map(({ id, name }) => (
      <SeveralField
        key={id}
        label={name}
        options={options}
        value={areas[id]}
        onChange={(chosen) => onChange({ [id]: chosen })}
      />
    ));
};

const Settings = ({ register, entries, navigation }) => {
  const { id, projectId, properties, forms } = register;
  const [save, remove] = [useWrite(changeRegister), useWrite(deleteRegister)];
  // Only what was changed is sent, so two managers who set different things both succeed.
  const [changes, setChanges] = useState({});
  const change = (more) => setChanges({ ...changes, ...more });
  const { name, personal, areaProperty } = { ...register, ...changes };
  const isChanged = Object.keys(changes).length > 0;
  useConfirmLeaving(isChanged);

  const attempt = useAttempt(
    async () => {
      checkInputs({ name: !name.trim() && t('common.nameNeeded') });
      await save({ id, ...changes });
      setChanges({});
      toast(words('settings.saved'));
    },
    { name },
  );
  const removeIfConfirmed = async () => {
    const question = {
      title: words('settings.deleteQuestion', { name: register.name }),
      message: words('settings.deleteWarning'),
    };
    if (!(await confirm({ ...question, action: t('common.delete') }))) return;
    setChanges({});
    await remove({ id });
    navigation.popTo('Registers', { projectId });
  };
  const frequencies = [null, ...FREQUENCIES].map((value) => ({
    value,
    label: words(`frequencies.${value ?? 'none'}`),
  }));

  return (
    <Page
      title={words('settings.title')}
      subtitle={register.name}
      footer={
        <>
          <ErrorNotice error={attempt.error} />
          <Button
            title={t('common.save')}
            disabled={!isChanged}
            busy={attempt.busy}
            onPress={attempt.run}
          />
        </>
      }
    >
      <TextField
        label={words('name')}
        hint={words('settings.keyHint', { key: register.key })}
        value={name}
        error={attempt.fields.name}
        onChangeText={(text) => change({ name: text })}
      />
      <Part name='due'>
        {forms
          .filter(({ pickKey }) => pickKey)
          .map(({ formId, ...form }) => (
            <SelectField
              key={formId}
              label={form.name}
              options={frequencies}
              value={{ [formId]: form.frequency, ...changes.due }[formId]}
              onChange={(frequency) => change({ due: { ...changes.due, [formId]: frequency } })}
            />
          ))}
      </Part>
      <Part name='areas'>
        <SelectField
          label={words('settings.areaProperty')}
          options={[
            { value: null, label: words('settings.noAreas') },
            ...propertyOptions(properties),
          ]}
          value={areaProperty}
          onChange={(property) => change({ areaProperty: property, areas: {} })}
        />
        {areaProperty && (
          <Areas
            property={areaProperty}
            entries={entries}
            areas={{
              ...(areaProperty === register.areaProperty && register.areas),
              ...changes.areas,
            }}
            onChange={(areas) => change({ areas: { ...changes.areas, ...areas } })}
          />
        )}
      </Part>
      <Part name='personal'>
        <SeveralField
          label={words('settings.personalProperties')}
          options={propertyOptions([LABEL, ...properties])}
          value={personal}
          onChange={(names) => change({ personal: names })}
        />
      </Part>
      {forms.length === 0 && (
        <Button
          kind='plain'
          compact
          icon='delete'
          title={words('settings.delete')}
          onPress={() => removeIfConfirmed().catch(toastError)}
        />
      )}
    </Page>
  );
};

const SettingsScreen = ({ route, navigation }) => (
  <WithRegister registerId={route.params.registerId}>
    {(opened) => <Settings {...opened} navigation={navigation} />}
  </WithRegister>
);

export default SettingsScreen;
