import { createRow } from '../../test/support/fixtures';
import { createReminderMail } from './reminderMail';

function createMail(overrides) {
  return createReminderMail({
    email: 'user@example.com',
    language: 'en',
    region: 'US',
    privacyMode: false,
    rows: [createRow()],
    unsubscribeUrl: 'https://example.com/unsubscribe?user=1&signature=2',
    ...overrides,
  });
}

it.each([
  ['en', 'GB', /Card payment due · Friday,? 15 January · \$1,250\.00/],
  ['tr', 'TR', /Kart son ödeme günü · 15 Ocak Cuma · \$1\.250,00/],
  ['de', 'DE', /Kartenzahlung fällig · Freitag, 15\. Januar · 1\.250,00\s\$/],
  ['fr', 'FR', /Échéance de carte · vendredi 15 janvier · 1\s250,00\s\$/],
  ['es', 'ES', /Pago de tarjeta · viernes, 15 de enero · 1250,00\s\$/],
  ['ar', 'AE', /دفعة بطاقة مستحقة · الجمعة، 15 يناير · .*1,250\.00/],
])('writes a row in %s for %s', (language, region, expected) => {
  expect(createMail({ language, region }).text).toMatch(expected);
});

it('lays Arabic out right to left', () => {
  expect(createMail({ language: 'ar' }).html).toContain('<html lang="ar" dir="rtl">');
});

it('masks the amount under Privacy Mode', () => {
  const mail = createMail({ privacyMode: true, rows: [createRow({ amountDue: null })] });

  expect(mail.text).toContain('January 15 · ••••');
});

it('names the soonest date in the subject', () => {
  const rows = [createRow(), createRow({ event: 'trialEnd', dueDate: '2027-01-12' })];

  expect(createMail({ rows }).subject).toBe('Free trial ends · Tuesday, January 12 (+1)');
});

it('escapes the unsubscribe link in the HTML', () => {
  expect(createMail().html).toContain('?user=1&amp;signature=2"');
});

it('offers one-click unsubscribing in the headers', () => {
  expect(createMail().headers).toEqual({
    'List-Unsubscribe': '<https://example.com/unsubscribe?user=1&signature=2>',
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  });
});
