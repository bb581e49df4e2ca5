import Button from '../../components/Button';
import { t } from '../../i18n';
import RegisterForm from './RegisterForm';
import WelcomePage from './WelcomePage';

const RegisterScreen = ({ navigation }) => (
  <WelcomePage title={t('auth.newAccount')}>
    <RegisterForm />
    <Button
      kind='outlined'
      title={t('auth.haveAccount')}
      onPress={() => navigation.popTo('SignIn')}
    />
  </WelcomePage>
);

export default RegisterScreen;
