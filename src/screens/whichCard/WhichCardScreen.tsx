import { FlashList } from '@shopify/flash-list';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useDeferredValue, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NoCardsState } from '@/components/cards/NoCardsState';
import { DemoItemBanner } from '@/components/notices/ItemNotices';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { ListCell } from '@/components/ui/ListCell';
import { useContentPadding } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/Section';
import { VStack } from '@/components/ui/Stack';
import type { RootScreenProps } from '@/constants/routes';
import { SPACING } from '@/constants/theme';
import { parseAmountInput } from '@/domain/amountInput';
import type { RankedCard } from '@/domain/decisions/cardRanking';
import { useAction } from '@/hooks/useAction';
import { useCardRanking } from '@/hooks/useCardRanking';
import { useCardSummaries, useDateContext } from '@/hooks/useCardSummaries';
import { useFormId } from '@/hooks/useFormId';
import { useFormat, useStores } from '@/hooks/useStores';
import { playSuccessHaptic } from '@/services/haptics';
import { saveTransaction } from '@/stores/ledger/transactionActions';
import { showToast } from '@/stores/toasts/toastStore';
import { ExcludedCards } from './ExcludedCards';
import { MatchingOffers } from './MatchingOffers';
import { PurchaseFields } from './PurchaseFields';
import { RankedCardTile } from './RankedCardTile';
import { usePurchaseForm } from './usePurchaseForm';

export function WhichCardScreen(props: RootScreenProps<'WhichCard'>): ReactElement {
  const { t } = useTranslation('decisions');
  const hasCards = useCardSummaries().length > 0;
  return (
    <StackScreen title={t('whichCard.title')} isScrollable={!hasCards}>
      {hasCards ? <RankingList {...props} /> : <NoCardsState message={t('whichCard.noCards')} />}
    </StackScreen>
  );
}

function RankingList({ route, navigation }: RootScreenProps<'WhichCard'>): ReactElement {
  const { t } = useTranslation('decisions');
  const stores = useStores();
  const format = useFormat();
  const { today, region } = useDateContext();
  const { run } = useAction();
  const contentPadding = useContentPadding();
  const form = usePurchaseForm(route.params);
  const transactionId = useFormId();
  const [amountText, currency, categoryId] = useWatch({
    control: form.control,
    name: ['amount', 'currency', 'categoryId'],
  });
  const amount = useDeferredValue(parseAmountInput(amountText, region) ?? 0);
  const { ranked, excluded } = useCardRanking({ amount, currency });

  async function recordPurchase({
    summary: { card },
    amount: cardAmount,
  }: RankedCard): Promise<void> {
    const undo = await saveTransaction(stores, {
      id: transactionId,
      kind: 'expense',
      date: today,
      accountId: card.id,
      amount: cardAmount,
      categoryId,
      destinationId: null,
      toAmount: null,
      note: form.getValues('note').trim(),
    });
    playSuccessHaptic();
    const values = { name: card.name, amount: format.amount(cardAmount, card.currency) };
    showToast(stores, { message: t('whichCard.recorded', values), undo });
    if (navigation.isFocused()) navigation.goBack();
  }

  // The offers follow the best card, which then stays in view above the keyboard.
  const offers = <MatchingOffers categoryId={categoryId} />;
  const emptyKey = amount > 0 ? 'noneFits' : 'noAmount';
  return (
    <FlashList
      data={ranked}
      CellRendererComponent={ListCell}
      keyExtractor={({ summary }) => summary.card.id}
      renderItem={({ item, index }) => (
        <VStack gap="md" style={styles.spaced}>
          <RankedCardTile
            card={item}
            rank={index + 1}
            categoryId={categoryId}
            onRecord={() => void run(() => recordPurchase(item))}
          />
          {index === 0 && offers}
        </VStack>
      )}
      ListHeaderComponent={
        <VStack gap="md" style={styles.spaced}>
          <PurchaseFields form={form} />
          {ranked.length === 0 && offers}
          {ranked.length === 0 && (
            <EmptyState
              icon={amount > 0 ? CircleSlash : WandSparkles}
              title={t(`whichCard.${emptyKey}.title`)}
              message={t(`whichCard.${emptyKey}.message`)}
            />
          )}
        </VStack>
      }
      ListFooterComponent={
        <VStack gap="md">
          <ExcludedCards cards={excluded} />
          {ranked.some(({ summary }) => summary.card.isDemo) && <DemoItemBanner />}
          {ranked.length > 0 && <Footnote>{t('whichCard.method')}</Footnote>}
        </VStack>
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: SPACING.md } });
