import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  drops: {
    target: {
      title: 'Wunschpreis erreicht',
      notification: '{{title}} kostet jetzt {{price}}. Dein Wunschpreis: {{comparedPrice}}.',
    },
    favorite: {
      title: 'Preis gesunken',
      notification: '{{title}} kostet jetzt {{price}} statt {{comparedPrice}}.',
    },
  },
  demo: {
    products: {
      headset: 'Studio-Kopfhörer',
      kettle: 'Wasserkocher',
      lamp: 'Schreibtischlampe',
      watch: 'Sportuhr',
      suitcase: 'Kabinenkoffer',
      shoes: 'Laufschuhe',
    },
    offers: {
      kitchen: '5 % zurück auf Küchenartikel',
      groceries: '3 % zurück auf Lebensmittel',
      miles: 'Doppelte Meilen auf Flüge',
      delivery: 'Gratis-Lieferung am nächsten Tag',
    },
    offerDescription:
      'Hier stehen die Bedingungen eines echten Angebots. Dieses ist nicht einlösbar.',
  },
  segments: {
    products: 'Produkte',
    offers: 'Angebote',
    saved: 'Gemerkt',
  },
  sample: 'Beispiel',
  delisted: 'Ausgelistet',
  categories: {
    electronics: 'Elektronik',
    kitchen: 'Küche',
    home: 'Wohnen',
    fashion: 'Mode',
    beauty: 'Beauty',
    sports: 'Sport',
    toys: 'Spielzeug',
    other: 'Sonstiges',
  },
  feed: {
    loading: 'Deals werden geladen',
    emptyTitle: 'Gerade keine Deals',
    updatedAt: 'Stand {{time}}',
    updatedDaysAgo_one: 'Stand gestern',
    updatedDaysAgo_other: 'Stand vor {{count}} Tagen',
  },
  offline: {
    title: 'Deals offline',
    noCache: 'Noch nichts geladen',
    dismiss: 'Offline-Hinweis schließen',
    emptyTitle: 'Deals nicht erreichbar',
    emptyMessage: 'Prüfe deine Verbindung. Einmal geladen, bleiben Deals offline verfügbar.',
  },
  noMatch: {
    title: 'Keine Treffer',
    message: 'Versuche eine andere Suche oder einen anderen Filter.',
    action: 'Alles anzeigen',
  },
  filters: {
    search: 'Produkt oder Shop suchen',
    all: 'Alle',
    lows: 'Tiefpreise',
    lowsTitle: 'Produkte zum Tiefpreis',
    anyPrice: 'Jeder Preis',
  },
  sort: {
    title: 'Sortieren',
    discount: {
      ranked: 'Größte echte Rabatte',
      hint: 'Gemessen am Tiefpreis der 30 Tage davor',
      remaining: 'In anderen Währungen',
    },
    price: {
      ranked: 'Niedrigster Preis',
      hint: 'In deiner Hauptwährung verglichen',
      remaining: 'Noch kein Wechselkurs',
    },
    target: {
      ranked: 'Nah am Wunschpreis',
      hint: 'Produkte mit Wunschpreis zuerst',
      remaining: 'Ohne Wunschpreis',
    },
  },
  star: {
    add: '{{title}} merken',
    remove: '{{title}} nicht mehr merken',
    removed: 'Stern entfernt',
  },
  lows: {
    days: '{{windowDays}}-Tage-Tief',
    yearly: 'Jahrestief',
    now: 'Jetzt',
    tracked_one: '{{count}} Tag erfasst',
    tracked_other: '{{count}} Tage erfasst',
  },
  change: {
    raisedTitle: 'Vorher erhöht',
    raisedBeforeSale:
      'Die Senkung von {{previousPrice}} am {{date}} nahm nur eine Erhöhung zurück: In den 30 Tagen davor lag der Preis schon bei {{referencePrice}}.',
    discount:
      'Echter Rabatt: {{discount}} unter {{referencePrice}}, dem Tiefpreis der 30 Tage vor dem {{date}}.',
    rise: 'Der Preis stieg am {{date}}, vorher lag er bei {{previousPrice}}.',
  },
  verdict: {
    good: {
      title: 'Guter Zeitpunkt.',
      evidence: 'An {{higher}} der letzten {{dayCount}} Tage war der Preis höher.',
    },
    usual: {
      title: 'Üblicher Preis.',
      evidence: 'An {{higher}} der letzten {{dayCount}} Tage war er höher, an {{lower}} niedriger.',
    },
    high: {
      title: 'Teurer als üblich.',
      evidence: 'An {{lower}} der letzten {{dayCount}} Tage war der Preis niedriger.',
    },
    none: 'Noch keine Bewertung.',
    tooNew: 'Dafür braucht es 14 Tage Preisverlauf.',
    neverMoved: 'Der Preis hat sich bisher nie geändert.',
  },
  evidence: {
    title: 'Die letzten {{dayCount}} Tage',
    lowest: 'Tief',
    median: 'Üblich',
    highest: 'Hoch',
    lower: 'Günstiger als jetzt',
    same: 'Wie jetzt',
    higher: 'Teurer als jetzt',
    days_one: '{{count}} Tag',
    days_other: '{{count}} Tage',
  },
  chart: {
    range: 'Zeitraum',
    days: '{{windowDays}} T',
    year: '1 J',
    summary:
      'Preisverlauf. Jetzt {{price}}. Tiefpreis im Zeitraum: {{lowPrice}}, zuletzt am {{date}}.',
  },
  product: {
    lastKnown: 'Letzter Stand',
    homePrice: '{{price}} zum Kurs vom {{date}}',
    asOf: 'Preis vom {{date}}. Prüfe ihn vor dem Kauf im Shop.',
    delistedNotice:
      'Zuletzt gesehen am {{date}}. Stern und Wunschpreis bleiben und gelten wieder, wenn es zurückkommt.',
    snapshotNotice:
      'Dieser Preis ist vom {{date}}. Der Verlauf erscheint, sobald die Deals geladen sind.',
    viewAt: 'Bei {{merchant}} ansehen',
    openLink: 'Im Shop ansehen',
    title: 'Produkt',
  },
  target: {
    title: 'Wunschpreis',
    hint: 'Hinweis, wenn der Preis fällt',
    label: 'Ziel {{price}}',
    metLabel: 'Ziel {{price}} erreicht',
    reachedCount: 'Wunschpreise erreicht: {{targetCount}}',
    distance: 'Noch {{amount}}',
    reachedOn: 'Erreicht am {{date}}',
    field: 'Alarm bei',
    currentPrice: 'Der Preis liegt jetzt bei {{price}}.',
    alreadyMet: 'Schon erreicht: Der Preis liegt jetzt bei {{price}}.',
    neverReached: 'Im letzten Jahr nicht gesehen',
    reached_one: 'An {{count}} Tag erreicht: {{date}}',
    reached_other: '{{count}} Tage erreicht, zuletzt {{date}}',
    drop: '{{percent}} günstiger',
    saved: 'Wunschpreis gespeichert',
    remove: 'Wunschpreis entfernen',
    removed: 'Wunschpreis entfernt',
    reachedToday: 'Heute erreicht',
  },
  own: {
    title: 'Meine Produkte',
    label: 'Eigenes',
    add: 'Produkt verfolgen',
    emptyTitle: 'Verfolge, was du willst',
    emptyMessage:
      'Trage Preise aus jedem Laden ein und erhalte Verlauf, Tiefpreise und eine Bewertung.',
    logPrice: 'Preis eintragen',
    log: 'Eingetragene Preise',
    deletePrice: 'Preis vom {{date}} löschen',
    priceDeleted: 'Preis gelöscht',
    lastPrice: 'Ein Produkt braucht mindestens einen Preis.',
    delete: 'Produkt löschen',
    deleteMessage: 'Auch die eingetragenen Preise und der Wunschpreis werden gelöscht.',
  },
  form: {
    editTitle: 'Produkt bearbeiten',
    namePlaceholder: 'Kaffeebohnen, 1 kg',
    price: 'Preis',
    merchant: 'Shop',
    category: 'Kategorie',
    url: 'Link',
    invalidUrl: 'Gib einen Link ein, der mit https:// beginnt',
    note: 'Deine Produkte bleiben auf diesem Handy. Trage Preise ein, wenn du sie siehst, und der Verlauf wächst.',
  },
  offers: {
    kinds: {
      card: 'Kartenangebot',
      cashback: 'Cashback',
      rewards: 'Prämien',
      promotion: 'Aktion',
    },
    kind: 'Art',
    rate: 'Du bekommst zurück',
    lastDay: 'Letzter Tag',
    region: 'Region',
    noEnd: 'Unbefristet',
    expired: 'Abgelaufen am {{date}}',
    ends: 'Bis {{date}}',
    endsToday: 'Endet heute',
    endsInDays_one: 'Endet morgen',
    endsInDays_other: 'Endet in {{count}} Tagen',
    whichCard: 'Welche Karte nehme ich?',
    whichCardHint: 'Gemerkte Angebote stehen bei deinen Karten',
    emptyTitle: 'Gerade keine Angebote',
    emptyMessage:
      'Zieh zum Aktualisieren nach unten oder ändere deine Region ({{region}}) unter Mehr.',
  },
  saved: {
    drops: 'Letzte Preisalarme',
    targets: 'Wunschpreise',
    favorites: 'Favoriten',
    emptyTitle: 'Noch nichts gemerkt',
    emptyMessage:
      'Merke ein Produkt für einen Alarm ab 5 % Preissenkung oder setze einen Wunschpreis.',
    browse: 'Produkte ansehen',
  },
  serverAlerts: {
    title: 'Alarm bei geschlossener App',
    off: {
      synced: 'Preise werden beim Öffnen geprüft',
      pending: 'Deine Wunschpreise werden gelöscht, sobald du online bist',
    },
    on: {
      synced: 'Der Server prüft deine Wunschpreise',
      pending: 'Warte auf den Server',
    },
    uploaded:
      'Dafür sendet Duemap an seinen Server: deine Wunschpreise mit den Produkten, das Mitteilungs-Token dieses Handys, Sprache, Region und ob der Privatmodus an ist. Du musst dich nicht anmelden.',
    kept: 'Favoriten, eigene Produkte und deine Finanzen bleiben auf diesem Handy. Beim Ausschalten wird das Gesendete gelöscht.',
    confirm: 'Einschalten',
    unavailable:
      'Dieses Handy kann gerade keine Mitteilungen vom Server empfangen. Preise werden weiter beim Öffnen geprüft.',
  },
};
