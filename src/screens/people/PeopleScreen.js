import { View } from 'react-native';
import { compareNames } from '../../../domain/typed/compareNames';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Page from '../../components/Page';
import Row from '../../components/Row';
import { t } from '../../i18n';
import useOthersUnsent from '../../redux/useOthersUnsent';
import usePeople from '../../redux/usePeople';
import { space } from '../../themes';

const EDGE_TO_EDGE = { margin: -space.lg, marginBottom: 0 };

/** Who is signed in on this phone, shown whenever none of them is using it. */
const PeopleScreen = ({ navigation }) => {
  const { people } = usePeople();
  const unsent = useOthersUnsent() ?? {};
  const byName = [...people].sort((one, other) => compareNames(one.user.name, other.user.name));
  return (
    <Page title={t('people.who')} width='narrow'>
      <View style={EDGE_TO_EDGE}>
        {byName.map(({ owner, user, tokens }) => (
          <Row
            key={owner}
            title={user.name}
            subtitle={tokens ? user.email : t('people.expired')}
            onPress={() => navigation.navigate('Pin', { userId: user.id })}
          >
            {unsent[owner] > 0 && (
              <Badge
                tone='warning'
                icon='cloud-upload'
                text={t('sync.state.waiting', { count: unsent[owner] })}
              />
            )}
          </Row>
        ))}
      </View>
      <Button
        kind='outlined'
        icon='person-add'
        title={t('people.add')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Page>
  );
};

export default PeopleScreen;
