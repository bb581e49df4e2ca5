import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formVersion } from '../../../api/publishedForms';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import MenuButton from '../../../components/MenuButton';
import Row from '../../../components/Row';
import useIsWide from '../../../hooks/useIsWide';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import useReadAhead from '../../../redux/useReadAhead';
import FormCounts from '../../data/FormCounts';
import useFormActions from './useFormActions';

export const isFillable = ({ publishedVersion, retired }) => Boolean(publishedVersion) && !retired;

/** A tap fills the form or, for a manager, opens it in the builder. */
const FormRow = ({ form, onDuplicate }) => {
  const navigation = useNavigation();
  const { projectId, allows } = useProject();
  const actions = useFormActions(form);
  const wide = useIsWide();
  const builds = allows('editForms');
  const { name, publishedVersion } = form;
  const open = (screen) => () => navigation.navigate(screen, { projectId, formId: form.id });
  const readAhead = useReadAhead(formVersion, { formId: form.id, version: publishedVersion });
  const fill = { onPressIn: readAhead, onPress: open('Fill') };

  const fillButton = isFillable(form) && (
    <View>
      <Button
        kind='outlined'
        compact
        title={t('builder.list.fill')}
        label={t('builder.list.fillNamed', { name })}
        {...fill}
      />
    </View>
  );
  const counts = <FormCounts form={form} />;
  const below = !wide && counts;
  if (!builds) {
    const subtitle = t('builder.version.plain', { version: publishedVersion });
    return (
      <Row
        icon='assignment'
        title={name}
        subtitle={subtitle}
        below={below}
        trailing={
          <>
            {wide && counts}
            {fillButton}
          </>
        }
        {...fill}
      />
    );
  }

  const menu = [
    { icon: 'edit', label: t('common.edit'), onPress: open('Builder') },
    { icon: 'content-copy', label: t('builder.duplicate'), onPress: onDuplicate },
    actions.history,
    actions.export,
    actions.retireOrReopen,
    actions.discard,
  ];
  return (
    <Row
      icon='assignment'
      // On a phone, the name needs the room that two controls leave.
      avatar={wide && name}
      title={name}
      unsent={form.unsent}
      onPress={open('Builder')}
      below={below}
      trailing={
        <>
          {wide && counts}
          {fillButton}
          <MenuButton name={name} items={menu} />
        </>
      }
    >
      {form.retired && <Badge tone='quiet' icon='block' text={t('builder.list.retired')} />}
      {isFillable(form) && (
        <Badge tone='good' text={t('builder.version.published', { version: publishedVersion })} />
      )}
      {form.version !== publishedVersion && (
        <Badge icon='edit' text={t('builder.version.draft', { version: form.version })} />
      )}
    </Row>
  );
};

export default FormRow;
