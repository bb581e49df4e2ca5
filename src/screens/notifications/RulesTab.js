import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_RULES, ruleOf } from '../../../domain/notifications/rules';
import { editOf, isEmptyEdit } from '../../../domain/sync/edits';
import { withoutRow, withRow } from '../../api/previews';
import { projectRules, saveRules } from '../../api/rules';
import { confirm } from '../../components/confirm';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import RowList from '../../components/RowList';
import Stack from '../../components/Stack';
import ConflictNotice from '../../components/sync/ConflictNotice';
import { toastError } from '../../components/toast';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import useWrite from '../../redux/useWrite';
import { newId } from '../../services/newId';
import { space } from '../../themes';
import RuleRow from './RuleRow';
import RuleSheet from './RuleSheet';

const newRule = () => ruleOf({ id: newId(), trigger: 'task_due', daysBefore: 2 });

const RulesTab = () => {
  const { projectId } = useProject();
  const list = useRead(projectRules, { projectId });
  const write = useWrite(saveRules);
  const [editing, setEditing] = useState(null);

  const { revision, rules, unsent } = list.data ?? {};
  const saveAll = (changed) => write({ projectId, revision, rules: changed.map(ruleOf) });
  const save = (rule) => saveAll(withRow(rules, rule));
  // If a colleague has changed this rule meanwhile, saving onto the older list makes the server ask.
  const saveEdited = (rule) => {
    const now = rules.find(({ id }) => id === rule.id);
    return now && !isEmptyEdit(editOf(editing.rule, now)) ? editing.save(rule) : save(rule);
  };
  const remove = async ({ id }) => {
    if (
      await confirm({ title: t('notifications.rules.confirmDelete'), action: t('common.delete') })
    ) {
      await saveAll(withoutRow(rules, id)).catch(toastError);
    }
  };

  const hasRoom = rules?.length < MAX_RULES;
  return (
    <Page
      title={t('common.tabs.Rules')}
      scroll={false}
      add={
        hasRoom && {
          title: t('notifications.rules.add'),
          onPress: () => setEditing({ rule: newRule(), save }),
        }
      }
    >
      <RowList
        read={list}
        items={rules}
        header={
          <Stack gap='sm' style={styles.header}>
            <ConflictNotice record={`rules:${projectId}`} />
            <Notice text={t('notifications.rules.builtIn')} />
            {rules && !hasRoom && (
              <Notice
                tone='warning'
                text={t('notifications.problems.tooManyRules', { max: MAX_RULES })}
              />
            )}
          </Stack>
        }
        empty={{ icon: 'edit-notifications', text: t('notifications.rules.empty') }}
        renderRow={(rule) => (
          <RuleRow
            rule={rule}
            unsent={unsent}
            onEdit={() => setEditing({ rule, save })}
            onSwitch={() => save({ ...rule, enabled: !rule.enabled }).catch(toastError)}
            onDelete={() => remove(rule)}
          />
        )}
      />
      {editing && (
        <RuleSheet rule={editing.rule} onSave={saveEdited} onClose={() => setEditing(null)} />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({ header: { margin: space.lg } });

export default RulesTab;
