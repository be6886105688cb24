import type { ColumnRole } from './statement';
import { matchAnywhere, matchWhole, toWords } from './terms';

interface RoleTerms {
  /** From the most to the least specific. */
  tiers: RegExp[];
  /** Marks a column that has the role only when no other column does. */
  secondary?: RegExp;
  excluded?: RegExp;
}

const DEBIT = [
  'deb[ie]t|withdrawal|(paid|money|amount) out|^out$|outflow|^dr$|^charges?$|^spent$|^expenses?$',
  '\\bsoll|belastung|ausgang|ausgabe|retrait|sortie|dépense|cargo|\\bdebe\\b|gasto|retiro',
  'borç|çıkan|gider|çekilen|مدين|سحب|سحوبات|خصم',
];
const CREDIT = [
  'credit|deposit|(paid|money) in\\b|^(amount )?in$|inflow|^cr$|^received$|^income$',
  'haben|gutschrift|eingang|einnahme|dépôt|entrée|recette|abono|haber|ingreso',
  'alacak|giren|gelir|yatan|yatırılan|دائن|إيداع',
];
const BALANCE = 'balance|\\bbal\\b|saldo|kontostand|solde|bakiye|رصيد|disponible|limit';
const IDENTIFIER = '\\b(id|no|nr|num|number|ref|code|card|iban|bic)\\b|nummer|numéro|numara|رقم';
const FOREIGN_AMOUNT = matchAnywhere(
  'origin|foreign|local|\\bfees?\\b|\\btax|\\bvat\\b|ursprüng|fremd|gebühr|frais|comisión',
  'orijinal|döviz|komisyon|puan|أجنبي|أصلي|رسوم',
);
const OWN_ACCOUNT = 'account|konto|compte|cuenta|hesap|حساب';

const ROLE_TERMS: Record<Exclude<ColumnRole, 'direction'>, RoleTerms> = {
  date: {
    tiers: [
      matchAnywhere(
        '(trans|transaction|txn|purchase) date|belegdatum|umsatzdatum|transaktionsdatum',
        'date (de l |d )?op|f(echa)? (de )?(la )?operación|işlem tarih|تاريخ (العملية|المعاملة)',
      ),
      matchAnywhere('date(?!i)|datum|buchung|fecha|tarih|تاريخ'),
      matchAnywhere('valuta|wertstellung|valör|posted|\\b(day|tag|jour|día|time|timestamp)\\b'),
    ],
    secondary: matchAnywhere(
      'post|settle|\\bval|wert|\\bdue\\b|statement|fällig|vade|ödeme|قيمة|استحقاق',
    ),
  },
  amount: {
    tiers: [
      matchAnywhere('bill(ed|ing) amount|^net( amount)?$|abrechnungsbetrag'),
      matchAnywhere('amount|\\bamt\\b|betrag|umsatz\\b|montant|importe|monto|tutar|مبلغ'),
      matchAnywhere('value|\\bsum|total|gross|somme|cantidad|valor|miktar|meblağ|قيمة'),
    ],
    secondary: FOREIGN_AMOUNT,
    excluded: matchAnywhere(BALANCE),
  },
  debit: {
    tiers: [matchAnywhere(...DEBIT)],
    secondary: FOREIGN_AMOUNT,
    excluded: matchAnywhere(BALANCE, IDENTIFIER, ...CREDIT),
  },
  credit: {
    tiers: [matchAnywhere(...CREDIT)],
    secondary: FOREIGN_AMOUNT,
    excluded: matchAnywhere(BALANCE, IDENTIFIER, ...DEBIT),
  },
  payee: {
    tiers: [
      matchAnywhere(
        'payee|merchant|counter ?party|partner name|\\bempfänger|begünstigter|zahlungsbeteiligter',
        'bénéficiaire|commerçant|beneficiario|comercio|alıcı|iş ?yeri|المستفيد|التاجر',
      ),
      matchAnywhere('zahlungsempfänger|auftraggeber|^(name|nom|nombre)$'),
    ],
    excluded: matchAnywhere(
      IDENTIFIER,
      OWN_ACCOUNT,
      'city|state|country|zip|address|category|status',
    ),
  },
  description: {
    tiers: [
      matchAnywhere(
        'descri|\\bdesc\\b|narrati|particulars|verwendungszweck|beschreibung|libellé|label$',
        'concepto|açıklama|وصف|بيان|^(reason|purpose)$',
      ),
      matchAnywhere('detail|detalle|detay|text|intitulé|movimiento|remarks|تفاصيل'),
      matchAnywhere('memo|^notes?$|^(payment )?reference$|^transaction$|^işlem$|ملاحظات'),
    ],
    secondary: matchAnywhere('original|extended|additional|complément|transaction type'),
    excluded: matchAnywhere(OWN_ACCOUNT, 'categor'),
  },
  category: {
    tiers: [matchAnywhere('categor|kategori|فئة|تصنيف')],
    secondary: matchAnywhere('sub|parent|sous|unter|\\balt\\b'),
  },
  status: { tiers: [matchAnywhere('status|^state$|statut|^état$|estado|durum|حالة')] },
  account: {
    tiers: [
      matchWhole(
        'account( name| label)?|auftragskonto|kontoname|nom du compte|nombre de (la )?cuenta',
        'hesap adı|اسم الحساب',
      ),
    ],
  },
  currency: {
    tiers: [matchWhole('currency( code)?|ccy|wä?e?hrung|devise|moneda|divisa|para birimi|العملة')],
  },
};

export type NamedRole = keyof typeof ROLE_TERMS;

const PRIMARY_BONUS = 10;

function toHeaderWords(header: string): string {
  return toWords(header.replace(/([a-z])([A-Z])/g, '$1 $2'));
}

/** Returns how well `header` names `role`, or 0 when it does not. */
export function scoreHeader(header: string, role: NamedRole): number {
  const words = toHeaderWords(header);
  const { tiers, secondary, excluded } = ROLE_TERMS[role];
  const tierIndex = tiers.findIndex((tier) => tier.test(words));
  if (tierIndex < 0 || excluded?.test(words)) return 0;
  return tiers.length - tierIndex + (secondary?.test(words) ? 0 : PRIMARY_BONUS);
}

const BALANCE_HEADER = matchAnywhere(BALANCE);

export function isBalanceHeader(header: string): boolean {
  return BALANCE_HEADER.test(toHeaderWords(header));
}
