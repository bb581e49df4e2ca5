import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formVersion } from '../../api/publishedForms';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { t } from '../../i18n';
import useReadAhead from '../../redux/useReadAhead';
import { space } from '../../themes';

/** A form that one tap starts. Someone's only form is the screen's main button. */
const FormToFill = ({ form: { id, name, publishedVersion, project }, subtitle, isOnly }) => {
  const navigation = useNavigation();
  const label = t('home.fillNamed', { name });
  const fill = {
    onPressIn: useReadAhead(formVersion, { formId: id, version: publishedVersion }),
    onPress: () => navigation.navigate('Fill', { projectId: project.id, formId: id }),
  };
  if (isOnly) return <Button icon='assignment' title={label} style={styles.only} {...fill} />;
  const button = (
    <View>
      <Button kind='outlined' compact title={t('home.fill')} label={label} {...fill} />
    </View>
  );
  return <Row icon='assignment' title={name} subtitle={subtitle} trailing={button} {...fill} />;
};

const styles = StyleSheet.create({ only: { margin: space.lg } });

export default FormToFill;
