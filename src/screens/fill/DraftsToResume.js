import { useIsFocused, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../components/Button';
import ListDivider from '../../components/ListDivider';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import useDrafts from '../../redux/useDrafts';
import DraftRow from './mine/DraftRow';

const MAX_SHOWN = 2;

/** The user's latest drafts in this project, to head its list of forms. With none, it draws nothing. */
const DraftsToResume = () => {
  const navigation = useNavigation();
  const { projectId } = useProject();
  const { drafts } = useDrafts(projectId, { paused: !useIsFocused() });
  if (drafts.length === 0) return null;

  return (
    <View>
      <ListDivider title={t('fill.mine.resume')} />
      {drafts.slice(0, MAX_SHOWN).map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
      {drafts.length > MAX_SHOWN && (
        <Button
          kind='plain'
          title={t('fill.mine.allDrafts', { total: drafts.length })}
          onPress={() => navigation.navigate('MySubmissions')}
        />
      )}
      <ListDivider title={t('fill.startNew')} />
    </View>
  );
};

export default DraftsToResume;
