import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import useAccount from '../../redux/useAccount';

/** At start-up, reopens the draft whose camera was open when the app was killed. */
const ReturnFromCamera = () => {
  const navigation = useContext(NavigationContainerRefContext);
  const store = useAccount()?.drafts;

  useEffect(() => {
    const reopen = (drafts) => {
      const draft = drafts.find(({ atCamera }) => atCamera);
      if (!draft || navigation.getCurrentRoute()?.name === 'Fill') return;
      const { id, projectId, formId } = draft;
      navigation.navigate('Fill', { projectId, formId, draftId: id });
    };
    // If drafts cannot be read, their list says so.
    store?.list().then(reopen, () => {});
  }, [store, navigation]);

  return null;
};

export default ReturnFromCamera;
