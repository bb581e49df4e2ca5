import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { installsSeparately } from '../../device/storageRisk';
import { t } from '../../i18n';
import usePeople from '../../redux/usePeople';

/** Heads the ways to sign in: the way back for those who are in already, and advice for iPhones. */
const DeviceNotices = () => {
  const navigation = useNavigation();
  const { people, current } = usePeople();

  if (people.length === 0) {
    return installsSeparately ? <Notice icon='ios-share' text={t('sync.installFirst')} /> : null;
  }
  const goBack = () => {
    if (current && navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: current ? 'Portfolios' : 'People' }] });
  };
  return (
    <Button
      kind='tinted'
      icon='arrow-back'
      title={current ? t('people.goOnAs', current.user) : t('people.backToPeople')}
      onPress={goBack}
    />
  );
};

export default DeviceNotices;
