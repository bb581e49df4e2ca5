import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { todayOf } from '../../../domain/calendar';
import { standingOf } from '../../../domain/indicators/actual';
import { COUNTING } from '../../../domain/indicators/definition';
import { findCountingProblems } from '../../../domain/indicators/problems';
import Card from '../../components/Card';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import useAccount from '../../redux/useAccount';
import { colors, opacities, sizes, space } from '../../themes';
import FigureDetails from '../reports/FigureDetails';
import { spanLabel } from '../reports/labels';
import { indicatorProblemTexts } from './problemTexts';
import { sentenceOf } from './sentence';

const PAUSE_MS = 400;
const PREVIEWED = [...COUNTING, 'direction', 'cumulative', 'countsEvents'];

/** Asks the server what a definition comes to, once the user has paused. The last reply stays meanwhile. */
const usePreview = (indicator, isComplete) => {
  const { projectId } = useProject();
  const { client } = useAccount();
  const [outcome, setOutcome] = useState({});
  const asked =
    isComplete &&
    JSON.stringify(Object.fromEntries(PREVIEWED.map((name) => [name, indicator[name]])));
  useEffect(() => {
    if (!asked) return undefined;
    let isWanted = true;
    const timer = setTimeout(async () => {
      const request = {
        method: 'POST',
        url: `/projects/${projectId}/indicators/preview`,
        data: JSON.parse(asked),
      };
      const { data, error } = await client
        .request(request)
        .catch((failure) => ({ error: failure }));
      if (isWanted) setOutcome({ asked, data, error });
    }, PAUSE_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [asked, client, projectId]);
  return { ...outcome, isStale: outcome.asked !== asked };
};

const Result = ({ data: { indicator, form, read, approved } }) => {
  const { figure, span } = standingOf(indicator, todayOf(useProject().project));
  const latest = indicator.values.at(-1);
  if (!latest) return <Text variant='small'>{t('indicators.preview.noRecords')}</Text>;
  return (
    <>
      <FigureDetails
        {...{ indicator, form }}
        figure={figure ?? latest}
        period={span && spanLabel(indicator, span)}
      />
      {read < approved && (
        <Text variant='small' color='warning'>
          {t('indicators.preview.sample', {
            read: formatNumber(read),
            approved: formatNumber(approved),
          })}
        </Text>
      )}
    </>
  );
};

/** The definition so far as a sentence, and what it gives on the records approved until now. */
const Preview = ({ editor: { indicator, source, sourceProblems } }) => {
  const form = source.version.data;
  const problems = { ...sourceProblems, ...findCountingProblems(indicator) };
  const isComplete = Boolean(form) && Object.keys(problems).length === 0;
  const { data, error, isStale } = usePreview(indicator, isComplete);
  const [refusal = t('indicators.preview.failed')] = Object.values(
    indicatorProblemTexts(error?.problems ?? {}),
  );
  const waiting = error && !isStale ? refusal : t('indicators.preview.counting');
  return (
    <Card role='group' aria-label={t('indicators.preview.title')}>
      {form && <Text variant='strong'>{sentenceOf(indicator, form)}</Text>}
      <Text variant='small' color='muted'>
        {t('indicators.preview.title')}
      </Text>
      <Stack gap='sm' style={[styles.result, isComplete && data && isStale && styles.stale]}>
        {isComplete && data ? (
          <Result data={data} />
        ) : (
          <Text variant='small'>{isComplete ? waiting : t('indicators.preview.unfinished')}</Text>
        )}
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  result: { padding: space.md, borderRadius: sizes.corner, backgroundColor: colors.page },
  stale: { opacity: opacities.disabled },
});

export default Preview;
