import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Page from '../../components/Page';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import useOrg from '../../hooks/useOrg';
import { t } from '../../i18n';
import usePreferences from '../../redux/usePreferences';
import { space } from '../../themes';

const OrganisationsScreen = ({ route, navigation }) => {
  const { orgs } = useOrg();
  const { setOrgId } = usePreferences();
  const choose = (org) => {
    setOrgId(org.id);
    // Elsewhere this list stands in for the portfolios, which now take its place.
    if (route.name === 'Organisations') navigation.popTo('Portfolios');
  };
  return (
    <Page
      title={t('portfolios.organisations')}
      scroll={false}
      add={{
        title: t('portfolios.newOrganisation'),
        onPress: () => navigation.navigate('CreateOrganisation'),
      }}
    >
      <RowList
        read={orgs}
        items={orgs.data}
        renderRow={(org) => (
          <Row
            title={org.name}
            subtitle={t(`common.roles.${org.role}`)}
            unsent={org.unsent}
            onPress={() => choose(org)}
          />
        )}
        footer={
          <Button
            kind='plain'
            compact
            icon='key'
            title={t('portfolios.haveCode')}
            onPress={() => navigation.navigate('Join')}
            style={styles.join}
          />
        }
      />
    </Page>
  );
};

const styles = StyleSheet.create({ join: { margin: space.lg } });

export default OrganisationsScreen;
