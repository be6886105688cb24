import type { StoreApi } from 'zustand/vanilla';
import { listCardRecords } from '@/database/repositories/cards';
import {
  accounts,
  cardCashBackRates,
  cards,
  cardStatements,
  categories,
  payments,
  transactions,
} from '@/database/schema';
import type { CardRecord, CardsState } from '@/domain/cards/card';
import { summarizeCards, type CardSummary } from '@/domain/cards/cardSummary';
import type { DateContext } from '@/domain/dateContext';
import { UserError } from '@/domain/userError';
import type { CoreStores, Stores } from '@/stores/createStores';
import { createQueryStore } from '@/stores/queryStore';

export function createCardsStore(core: CoreStores): Promise<StoreApi<CardsState>> {
  return createQueryStore<CardsState>(core.database, {
    tables: [
      accounts,
      cardCashBackRates,
      cards,
      cardStatements,
      categories,
      payments,
      transactions,
    ],
    load: async (db) => ({ records: await listCardRecords(db) }),
  });
}

export function getDateContext({ today, settings }: CoreStores): DateContext {
  return { today: today.getState().today, region: settings.getState().region };
}

export function getCardSummaries(stores: Stores): CardSummary[] {
  return summarizeCards(stores.cards.getState(), getDateContext(stores));
}

export function findCardRecord(stores: Stores, cardId: string): CardRecord | undefined {
  return stores.cards.getState().records.find(({ card }) => card.id === cardId);
}

export function getCardRecord(stores: Stores, cardId: string): CardRecord {
  const record = findCardRecord(stores, cardId);
  if (!record) throw new UserError('common:notFound.title');
  return record;
}
