import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { t } from '../../i18n';
import PassOnButton from '../team/PassOnButton';

/** The address of each table of a link that has just been made, and how to use one. */
const LinkAddresses = ({ link }) => {
  const addresses = link.tables.map(({ key, title, url }) => ({
    title: key ? title : t('tables.links.records'),
    url,
  }));
  if (link.hasPoints) {
    const url = link.url.replace('/submissions.csv', '/submissions.geojson');
    addresses.push({ title: t('tables.formats.geojson'), url });
  }
  return (
    <>
      <Notice tone='warning' text={t('tables.links.shownOnce')} />
      {addresses.map(({ title, url }) => (
        <Card key={url} role='group' aria-label={title}>
          <Text variant='strong'>{title}</Text>
          <Text variant='small' selectable>
            {url}
          </Text>
          <PassOnButton kind='tinted' link={url} />
        </Card>
      ))}
      <Text variant='small' color='muted'>
        {t('tables.links.howTo')}
      </Text>
    </>
  );
};

export default LinkAddresses;
