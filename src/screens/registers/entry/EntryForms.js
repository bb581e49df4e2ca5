import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Inline from '../../../components/Inline';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatDay } from '../../../i18n/format';
import useDueForms from '../useDueForms';
import { words } from '../wording';

/** A card for each form that can be filled for an entry, with when it last was. */
const EntryForms = ({ register, entry }) => {
  const navigation = useNavigation();
  const { project, projectId } = useProject();
  const dueForms = useDueForms(register);
  const forms = register.forms.filter(({ pickKey }) => pickKey);
  return forms.map(({ formId, name, frequency }, at) => {
    const lastMs = entry.visits[formId];
    const isDue = dueForms.some((form) => form.formId === formId && form.isDue(entry));
    return (
      <Card key={formId}>
        <Inline gap='md'>
          <Stack gap='xs' style={styles.words}>
            <Text variant='strong'>{name}</Text>
            <Text variant='small'>
              {lastMs
                ? words('lastVisit', { day: formatDay(lastMs, project.timeZone) })
                : words('neverVisited')}
            </Text>
            {frequency && (
              <Badge
                tone={isDue ? 'warning' : 'good'}
                icon={isDue ? 'schedule' : undefined}
                text={words(`${isDue ? 'due' : 'done'}.${frequency}`)}
              />
            )}
          </Stack>
          <Button
            kind={at === 0 ? 'main' : 'outlined'}
            title={t('home.fill')}
            label={t('home.fillNamed', { name })}
            onPress={() =>
              navigation.navigate('Fill', {
                projectId,
                formId,
                registerKey: register.key,
                entryId: entry.id,
              })
            }
            style={styles.fill}
          />
        </Inline>
      </Card>
    );
  });
};

const styles = StyleSheet.create({
  words: { flex: 1, alignItems: 'flex-start' },
  fill: { minWidth: 88 },
});

export default EntryForms;
