import { FlatList } from 'react-native';
import { pathText } from '../../../../domain/answers/paths';
import { rowNameAt } from '../../../components/answers/wording';
import ListDivider from '../../../components/ListDivider';
import { t } from '../../../i18n';
import PageLink, { PlaceLink } from './PageLink';
import { SUMMARY } from './places';
import useWatched from './useWatched';

const linksTo = (pages, row) =>
  pages.map((page, at) => ({ key: `${row} ${page.index}`, page, row, number: at + 1 }));

/** In a row of several pages, those come first. */
const entriesOf = (interview) => {
  const { rowPath, pages } = interview.position.value;
  const ofForm = linksTo(interview.places.shownPages([]), '');
  if (rowPath.length === 0 || pages.length < 2) return ofForm;
  return [
    { key: 'row', title: rowNameAt(interview.source(), rowPath) },
    ...linksTo(pages, pathText(rowPath)),
    { key: 'form', title: t('fill.wholeForm') },
    ...ofForm,
  ];
};

const isAtSummary = ({ position }) => !position.value.page;

/** The way to any page, and to the summary. */
const PageList = ({ interview, header, onGo }) => (
  <>
    <FlatList
      data={useWatched(entriesOf, interview)}
      windowSize={5}
      ListHeaderComponent={header}
      renderItem={({ item: { page, row, number, title } }) =>
        page ? (
          <PageLink {...{ interview, page, row, number, onGo }} />
        ) : (
          <ListDivider title={title} />
        )
      }
    />
    <PlaceLink
      icon='fact-check'
      title={t('fill.checkAnswers')}
      isCurrent={useWatched(isAtSummary, interview)}
      onPress={() => onGo([SUMMARY])}
    />
  </>
);

export default PageList;
