import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { outlineOf } from '../../../../domain/forms/outline';
import { nameOf } from '../../../../domain/forms/texts';
import RowList from '../../../components/RowList';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { colors, space } from '../../../themes';
import { SUMMARY_PARTS, settingText } from './settingText';

const nodesUnder = ({ children }) => children.flatMap((node) => [node, ...nodesUnder(node)]);

/** A form's sections and questions with all their settings, as text. */
const QuestionSummaries = ({ form }) => {
  const nodes = useMemo(() => nodesUnder(outlineOf(form).root), [form]);
  const renderRow = ({ key, field, section, index }) => {
    const lines = [
      field && `${settingText('type', field, form)} · ${key}`,
      ...SUMMARY_PARTS.map((part) => settingText(part, field ?? section, form)),
    ].filter(Boolean);
    return (
      <Stack gap='xs' style={[styles.row, section && styles.heading]}>
        <Text variant={field ? 'strong' : 'heading'} style={styles.text}>
          {field ? `${index + 1}. ${nameOf(field)}` : nameOf(section)}
        </Text>
        {lines.length > 0 && (
          <Text variant='small' color='muted'>
            {lines.join('\n')}
          </Text>
        )}
      </Stack>
    );
  };
  return <RowList items={nodes} keyOf={(_, at) => String(at)} renderRow={renderRow} tabIndex={0} />;
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  heading: { backgroundColor: colors.card },
  text: { textAlign: 'left' },
});

export default QuestionSummaries;
