import { useEffect } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { toastError } from '../../../components/toast';
import { clearPrinted, printHtml, printVerb } from '../../../device/printer';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { space } from '../../../themes';
import { addressOf, cardsHtml } from './cardsHtml';
import SignInCard from './SignInCard';

const ON_THIS_MACHINE = /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])[:/]/;

/** Collectors' sign-in cards, and the way to print them. */
const CardsSheet = ({ cards, onClose }) => {
  const { project } = useProject();
  const title = t('collectors.cards', { count: cards.length });
  const [{ link }] = cards;
  const print = () => printHtml(title, cardsHtml(cards, project.name)).catch(toastError);
  useEffect(() => clearPrinted, []);

  return (
    <Sheet
      {...{ title, onClose }}
      scroll={false}
      footer={<Button icon='print' title={t(`collectors.${printVerb}`)} onPress={print} />}
    >
      <FlatList
        data={cards}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => <SignInCard card={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Stack gap='sm'>
            <Text variant='small'>{t('collectors.handOut')}</Text>
            {ON_THIS_MACHINE.test(link) && (
              <Notice
                tone='warning'
                text={t('collectors.localAddress', { address: addressOf(link) })}
              />
            )}
          </Stack>
        }
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.md },
});

export default CardsSheet;
