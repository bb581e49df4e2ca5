import { rolesFor } from '../../../domain/notifications/rules';
import Badge from '../../components/Badge';
import MenuButton from '../../components/MenuButton';
import Row from '../../components/Row';
import { t } from '../../i18n';
import { ICONS, wordRule } from './wording';

const RuleRow = ({ rule, unsent, onEdit, onSwitch, onDelete }) => {
  const { trigger, daysBefore, recipientRoles, enabled } = rule;
  const title =
    trigger === 'task_due'
      ? t('notifications.rules.dueIn', { count: daysBefore })
      : t(`notifications.rules.triggers.${trigger}`);
  const actions = [
    { icon: 'edit', label: t('common.edit'), onPress: onEdit },
    {
      icon: enabled ? 'notifications-off' : 'notifications',
      label: t(enabled ? 'notifications.rules.switchOff' : 'notifications.rules.switchOn'),
      onPress: onSwitch,
    },
    { icon: 'delete-outline', label: t('common.delete'), onPress: onDelete, danger: true },
  ];
  return (
    <Row
      icon={ICONS[trigger]}
      title={title}
      subtitle={wordRule(rule)}
      unsent={unsent}
      onPress={onEdit}
      trailing={<MenuButton name={title} items={actions} />}
    >
      <Badge
        tone={enabled ? 'good' : 'quiet'}
        text={t(enabled ? 'notifications.rules.on' : 'notifications.rules.off')}
      />
      {rolesFor(trigger)
        .filter((role) => recipientRoles.includes(role))
        .map((role) => (
          <Badge key={role} icon='person' text={t(`common.roles.${role}`)} />
        ))}
    </Row>
  );
};

export default RuleRow;
