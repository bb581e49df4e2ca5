import Button from '../../components/Button';
import { t } from '../../i18n';
import SignInForm from './SignInForm';
import WelcomePage from './WelcomePage';

const SignInScreen = ({ navigation }) => (
  <WelcomePage title={t('auth.welcome')}>
    <SignInForm />
    <Button
      kind='outlined'
      title={t('auth.createAnAccount')}
      onPress={() => navigation.navigate('Register')}
    />
  </WelcomePage>
);

export default SignInScreen;
