import { View } from 'react-native';
import { rolesFor } from '../../../domain/notifications/rules';
import Choice from '../../components/Choice';
import Text from '../../components/Text';
import { t } from '../../i18n';

/** The one role of each trigger that is told with or without a tick. */
const ALWAYS_TOLD = {
  task_due: 'field',
  submission_received: 'officer',
  submission_rejected: 'field',
};

const RecipientChoices = ({ trigger, value, onChange, error }) => (
  <View role='group' aria-label={t('notifications.rules.recipients')}>
    <Text variant='strong'>{t('notifications.rules.recipients')}</Text>
    {rolesFor(trigger).map((role) => {
      const isFixed = role === ALWAYS_TOLD[trigger];
      const others = value.filter((other) => other !== role);
      return (
        <Choice
          key={role}
          label={t(
            role === 'field' ? `notifications.rules.concerned.${trigger}` : `common.roles.${role}`,
          )}
          hint={isFixed && t('notifications.rules.always')}
          checked={isFixed || value.includes(role)}
          disabled={isFixed}
          onChange={(ticked) => onChange(ticked ? [...others, role] : others)}
        />
      );
    })}
    {error ? (
      <Text variant='small' color='error' role='alert'>
        {error}
      </Text>
    ) : null}
  </View>
);

export default RecipientChoices;
