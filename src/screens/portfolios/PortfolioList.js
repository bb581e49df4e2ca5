import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { can } from '../../../domain/roles';
import { myPortfolios } from '../../api/portfolios';
import Choice from '../../components/Choice';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import RowList from '../../components/RowList';
import useIsWide from '../../hooks/useIsWide';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import { space } from '../../themes';
import PortfolioCard from './PortfolioCard';
import PortfolioSheet from './PortfolioSheet';

const PortfolioList = ({ org }) => {
  const navigation = useNavigation();
  const portfolios = useRead(myPortfolios);
  const wide = useIsWide();
  const [withArchived, setWithArchived] = useState(false);
  const [editing, setEditing] = useState(null);
  const manages = can(org.role, 'managePortfolios');
  const ours = useMemo(
    () => portfolios.data?.filter(({ orgId }) => orgId === org.id) ?? [],
    [portfolios.data, org.id],
  );

  return (
    <Page
      title={t('portfolios.title')}
      subtitle={org.name}
      scroll={false}
      actions={
        can(org.role, 'manageMembers') && (
          <>
            {wide && (
              <IconButton
                icon='manage-history'
                label={t('data.activity.title')}
                onPress={() => navigation.navigate('Activity', { orgId: org.id })}
              />
            )}
            <IconButton
              icon='group-add'
              label={t('team.members')}
              onPress={() => navigation.navigate('Members', { orgId: org.id })}
            />
          </>
        )
      }
      add={manages && { title: t('portfolios.add'), onPress: () => setEditing({ orgId: org.id }) }}
    >
      <RowList
        read={portfolios}
        items={ours.filter(({ archived }) => withArchived || !archived)}
        columns={wide ? 3 : 1}
        empty={{
          icon: 'folder-open',
          text: t(manages ? 'portfolios.empty' : 'portfolios.noneShared'),
        }}
        renderRow={(portfolio) => (
          <PortfolioCard
            portfolio={portfolio}
            onPress={() => navigation.navigate('Projects', { portfolioId: portfolio.id })}
            onRename={manages && (() => setEditing(portfolio))}
          />
        )}
        footer={
          ours.some(({ archived }) => archived) && (
            <Choice
              label={t('portfolios.showArchived')}
              checked={withArchived}
              onChange={setWithArchived}
              style={styles.archived}
            />
          )
        }
      />
      {editing && <PortfolioSheet portfolio={editing} onClose={() => setEditing(null)} />}
    </Page>
  );
};

const styles = StyleSheet.create({ archived: { marginHorizontal: space.sm } });

export default PortfolioList;
