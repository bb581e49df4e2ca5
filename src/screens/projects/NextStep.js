import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { FIRST_STEPS } from '../../../domain/projects/nextStep';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Inline from '../../components/Inline';
import Text from '../../components/Text';
import useIsWide from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { colors, space } from '../../themes';
import useFirstSteps from './useFirstSteps';

const TAB_OF = {
  plan: 'Logframe',
  form: 'Forms',
  team: 'Team',
  collect: 'Forms',
  report: 'Review',
};

const word = (key, params) => t(`projects.firstSteps.${key}`, params);

const Step = ({ step, isDone, isNext }) => {
  const circle = isNext ? 'radio-button-checked' : 'radio-button-unchecked';
  const ink = isNext ? 'ink' : 'muted';
  return (
    <Inline gap='xs'>
      <Icon
        name={isDone ? 'check-circle' : circle}
        size={16}
        color={colors[isDone ? 'good' : ink]}
      />
      <Text variant='small' color={ink}>
        {word(`names.${step}`)}
      </Text>
    </Inline>
  );
};

/** Under the header of a project's tabs: what its manager should do next, until it has data. */
const NextStep = () => {
  const navigation = useNavigation();
  const route = useRoute();
  const wide = useIsWide();
  const { done, next, hide } = useFirstSteps();
  if (!next) return null;

  const tab = TAB_OF[next];
  const position = word('position', {
    number: FIRST_STEPS.indexOf(next) + 1,
    total: FIRST_STEPS.length,
    name: word(`names.${next}`),
  });
  const link = tab !== route.name && (
    <View>
      <Button
        kind='plain'
        compact
        icon='arrow-forward'
        title={word('goTo', { tab: t(`common.tabs.${tab}`) })}
        onPress={() => navigation.navigate(tab)}
        style={!wide && styles.linkBelow}
      />
    </View>
  );
  return (
    <Inline role='group' aria-label={position} style={styles.strip}>
      <View style={styles.words}>
        {wide ? (
          <Inline gap='lg' aria-hidden>
            {FIRST_STEPS.map((step) => (
              <Step key={step} step={step} isDone={done[step]} isNext={step === next} />
            ))}
          </Inline>
        ) : (
          <Text variant='caption' color='muted'>
            {position}
          </Text>
        )}
        <Text variant={wide ? 'strong' : 'small'}>{word(`advice.${next}`)}</Text>
        {!wide && link}
      </View>
      {wide && link}
      <IconButton icon='close' label={word('hide')} color={colors.muted} onPress={hide} />
    </Inline>
  );
};

const styles = StyleSheet.create({
  strip: { paddingStart: space.lg, paddingEnd: space.xs, backgroundColor: colors.card },
  words: { flex: 1, gap: space.xs, paddingVertical: space.md },
  linkBelow: { marginStart: -space.sm, marginVertical: -space.sm },
});

export default NextStep;
