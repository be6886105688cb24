import { matchAnywhere, matchWhole, toWords } from './terms';

export type Direction = 'debit' | 'credit';

const DEBIT_MARK = matchWhole(
  'd|dr|db|dbit|debit|débito|withdrawal|expense|out|outgoing|money out',
  's|soll|belastung|ausgang|ausgabe|dépense|sortie|debe|cargo|gasto|af',
  'b|borç|gider|çıkış|مدين|سحب|خصم',
);
const CREDIT_MARK = matchWhole(
  'c|cr|crdt|credit|crédito|deposit|income|in|incoming|money in',
  'h|haben|gutschrift|eingang|einnahme|recette|entrée|haber|abono|ingreso|bij',
  'a|alacak|gelir|giriş|دائن|إيداع',
);

/** Reads a mark such as `DR`, `S`, `(B)` or `+`. */
export function parseDirection(text: string): Direction | null {
  if (text === '-' || text === '−') return 'debit';
  if (text === '+') return 'credit';
  if (/\d/.test(text)) return null;
  const words = toWords(text);
  if (DEBIT_MARK.test(words)) return 'debit';
  return CREDIT_MARK.test(words) ? 'credit' : null;
}

const PENDING = matchWhole(
  'pending|processing|authori[sz](ed|ation)|hold|on hold|(umsatz )?vorgemerkt|offen|ausstehend',
  'en attente|en cours|à venir|pendiente|retenido|provizyon(da)?|beklemede|bekleyen|bekliyor',
  'معلقة?|قيد (الانتظار|المعالجة|التنفيذ)',
);
const CANCELED = matchWhole(
  'cancell?ed|declined|denied|failed|reverted|void|storniert|abgelehnt|annulée?|refusée?',
  'cancelad[oa]|rechazad[oa]|iptal( edildi)?|reddedildi|ملغاة|ملغى|مرفوضة?',
);

/** Returns `null` for a status that means the money has moved. */
export function parseUnsettledStatus(text: string): 'pending' | 'canceled' | null {
  const words = toWords(text);
  if (PENDING.test(words)) return 'pending';
  return CANCELED.test(words) ? 'canceled' : null;
}

const BALANCE_NAMES = [
  '((opening|closing|beginning|starting|ending|previous|available|current|statement) )?balance',
  'balance (brought |carried )?forward|balance [bc] f|(brought|carried) forward',
  '(anfangs|end|schluss|eröffnungs|tages)?saldo|((alter|neuer) )?(kontostand|saldo)|saldovortrag',
  '((ancien|nouveau) )?solde( (initial|final|précédent|créditeur|débiteur))?',
  'saldo (inicial|final|anterior|actual|disponible)',
  '((açılış|kapanış|devreden|önceki|devir|son|dönem başı|dönem sonu) )?bakiye(si)?|devir',
  '(ال)?رصيد( (ال)?(افتتاحي|ختامي|سابق|نهائي|مرحل|إغلاق))?',
];
const DATE_PREPOSITION = '( (as of|as at|on|at|am|vom|per|au|al|a|في)( [a-z]+)?)?';
const BALANCE_LABEL = matchWhole(`(${BALANCE_NAMES.join('|')})${DATE_PREPOSITION}`);

export function isBalanceLabel(text: string): boolean {
  return BALANCE_LABEL.test(toWords(text));
}

const TOTAL_LABEL = matchAnywhere(
  'total|totaux|\\bsum(me)?\\b|gesamt|toplam|إجمالي|مجموع|balance|saldo|solde|bakiye|رصيد',
);

/** Decides only for rows without a date, because merchants have these words in their names too. */
export function isTotalLabel(text: string): boolean {
  return TOTAL_LABEL.test(toWords(text));
}

const CARD_PAYMENT = matchAnywhere(
  'payment|pymt|\\bpmt\\b|auto ?pay|thank you|direct debit|zahlung|ausgleich|lastschrift',
  'paiement|règlement|prélèvement|\\bpago\\b|liquidación|ödeme|teşekkür|سداد|دفعة',
);
const REFUND = matchAnywhere(
  'refund|return|reversal|erstattung|retoure|storno|rembours|devolución|reembolso|iade|استرداد',
);

export function isRefundLabel(text: string): boolean {
  return REFUND.test(toWords(text));
}

/** Whether a description on a card's statement names a payment to the card. */
export function isCardPaymentLabel(text: string): boolean {
  return CARD_PAYMENT.test(toWords(text)) && !isRefundLabel(text);
}

const TRANSFER = matchWhole(
  '(internal )?transfers?|credit card payments?|umbuchung(en)?|virements? internes?|traspasos?',
  'virman|تحويل داخلي',
);

/** Whether a file's category names a move between the user's own accounts. QIF writes `[Savings]`. */
export function isTransferLabel(text: string): boolean {
  return /^\[.+\]$/.test(text) || TRANSFER.test(toWords(text));
}

const CARD_BILL = matchAnywhere(
  '(credit ?ca?rd|cc) (payment|pmt|pymt|auto ?pay|epay|bill)|kreditkarten ?abrechnung',
  'kredi kartı (borç |borcu |ekstre )?ödeme|(pago|liquidación) (de )?(la )?tarjeta de crédito',
  'paiement carte de crédit|سداد (ال)?بطاقة',
);

export function hasCardName(text: string, cardName: string): boolean {
  const name = toWords(cardName);
  return name !== '' && ` ${toWords(text)} `.includes(` ${name} `);
}

/** Whether a description on an ordinary account's statement names a payment to a tracked card. */
export function isCardBillLabel(text: string, cardNames: readonly string[]): boolean {
  if (cardNames.length === 0) return false;
  const words = toWords(text);
  // A one-word name, such as that of a store card, also appears in ordinary purchases.
  const namesCard = cardNames
    .map(toWords)
    .some((name) => name.includes(' ') && words.includes(name));
  return CARD_BILL.test(words) || (namesCard && CARD_PAYMENT.test(words));
}
