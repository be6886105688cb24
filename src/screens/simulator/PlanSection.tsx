import Banknote from 'lucide-react-native/icons/banknote';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { HStack } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import type { Card } from '@/domain/cards/card';
import type { PlannedEntry } from '@/domain/decisions/simulation';
import { useStores } from '@/hooks/useStores';
import { joinLabels } from '@/i18n/joinLabels';
import { PlannedEntrySheet } from './PlannedEntrySheet';
import { useTimingLabel } from './useMonthLabel';

const KINDS = ['spend', 'payment'] as const;
const KIND_APPEARANCES = {
  spend: { icon: ShoppingBag, iconColor: 'pink' },
  payment: { icon: Banknote, iconColor: 'positive' },
} as const;

interface PlanSectionProps {
  /** The selected cards. Entries of other cards are kept but not shown. */
  cards: readonly Card[];
  entries: readonly PlannedEntry[];
  onChange: (entries: readonly PlannedEntry[]) => void;
}

export function PlanSection({ cards, entries, onChange }: PlanSectionProps): ReactElement {
  const { t } = useTranslation('decisions');
  const { createId } = useStores().services.crypto;
  const getTimingLabel = useTimingLabel();
  const [draft, setDraft] = useState<PlannedEntry | null>(null);
  const isDraftNew = !entries.some(({ id }) => id === draft?.id);

  function startEntry(kind: PlannedEntry['kind']): void {
    const monthNumber = kind === 'payment' ? null : 1;
    setDraft({ id: createId(), cardId: cards[0]?.id ?? '', kind, amount: 0, monthNumber });
  }

  function saveEntry(saved: PlannedEntry): void {
    onChange(
      isDraftNew
        ? [...entries, saved]
        : entries.map((entry) => (entry.id === saved.id ? saved : entry)),
    );
  }

  const rows = entries.flatMap((entry) => {
    const card = cards.find(({ id }) => id === entry.cardId);
    if (!card) return [];
    return (
      <Row
        {...KIND_APPEARANCES[entry.kind]}
        key={entry.id}
        title={t(`simulator.kinds.${entry.kind}`)}
        subtitle={joinLabels([card.name, getTimingLabel(entry.monthNumber)])}
        trailing={<Amount amount={entry.amount} currency={card.currency} />}
        onPress={() => setDraft(entry)}
      />
    );
  });

  return (
    <Section title={t('simulator.plan')}>
      {rows.length > 0 && <RowGroup>{rows}</RowGroup>}
      <HStack wraps>
        {KINDS.map((kind) => (
          <Button
            key={kind}
            label={t(`simulator.add.${kind}`)}
            icon={KIND_APPEARANCES[kind].icon}
            variant="secondary"
            isCompact
            style={styles.button}
            onPress={() => startEntry(kind)}
          />
        ))}
      </HStack>
      {draft && (
        <PlannedEntrySheet
          entry={draft}
          cards={cards}
          onSave={saveEntry}
          onRemove={
            isDraftNew ? undefined : () => onChange(entries.filter(({ id }) => id !== draft.id))
          }
          onClose={() => setDraft(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.sm } });
