import { AMOUNT_MASK, type Language } from '@duemap/contracts';
import { MESSAGES } from '../messages';
import { formatAmount, formatDate } from '../messages/format';
import type { ReminderSchedule, StoredRow } from '../reminders/reminderSchedule';
import type { Mail } from '../services';
import { html, type Html } from './html';
import { COLORS, renderPage } from './layout';

type ReminderMailInput = Pick<
  ReminderSchedule,
  'email' | 'language' | 'region' | 'privacyMode' | 'rows'
> & { unsubscribeUrl: string };

interface ReminderLine {
  title: string;
  date: string;
  dayOfMonth: string;
  /** Empty when the row has no amount. */
  amount: string;
}

function getTitle({ event, targetType }: StoredRow, language: Language): string {
  const { events, payments } = MESSAGES[language].reminder;
  if (event !== 'payment') return events[event];
  return targetType === 'reward' ? events.expiry : payments[targetType];
}

function describeRow(row: StoredRow, input: ReminderMailInput): ReminderLine {
  const missingAmount = input.privacyMode && row.event === 'payment' ? AMOUNT_MASK : '';
  return {
    title: getTitle(row, input.language),
    date: formatDate(row.dueDate, input, { weekday: 'long', month: 'long', day: 'numeric' }),
    dayOfMonth: String(new Date(row.dueDate).getUTCDate()),
    amount: row.amountDue ? formatAmount(row.amountDue, input) : missingAmount,
  };
}

function renderLine({ title, date, dayOfMonth, amount }: ReminderLine): Html {
  const border = `border-top:1px solid ${COLORS.border}`;
  // prettier-ignore
  return html`<tr>
  <td width="44" valign="top" style="padding:12px 0;${border}">
    <div aria-hidden="true" style="width:44px;border-radius:12px;background:${COLORS.accentTint};color:${COLORS.accent};font-size:18px;font-weight:700;line-height:44px;text-align:center">${dayOfMonth}</div>
  </td>
  <td style="padding:12px;${border}">
    <div style="font-weight:600;line-height:1.3">${title}</div>
    <div style="font-size:13px;color:${COLORS.textSecondary}">${date}</div>
    <div style="font-size:17px;font-weight:700">${amount}</div>
  </td>
</tr>`;
}

/** Names the soonest row and counts the rest. It holds no amount, since a locked phone shows it. */
function createSubject([first, ...others]: ReminderLine[]): string {
  const suffix = others.length > 0 ? ` (+${others.length})` : '';
  return `${first?.title} · ${first?.date}${suffix}`;
}

export function createReminderMail(input: ReminderMailInput): Mail {
  const { email, language, rows, unsubscribeUrl } = input;
  const { heading, instruction, footer } = MESSAGES[language].reminder;
  const unsubscribeLabel = MESSAGES[language].unsubscribe.action;
  const lines = rows
    .toSorted((left, right) => left.dueDate.localeCompare(right.dueDate))
    .map((row) => describeRow(row, input));
  const textLines = lines.map(({ title, date, amount }) =>
    [title, date, amount].filter(Boolean).join(' · '),
  );
  const htmlLines = lines.map(renderLine);
  // prettier-ignore
  const content = html`<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top:20px;font-size:15px">${htmlLines}</table>`;
  // prettier-ignore
  const htmlFooter = html`${footer} <a href="${unsubscribeUrl}" style="color:${COLORS.accent};white-space:nowrap">${unsubscribeLabel}</a>`;
  return {
    to: email,
    subject: createSubject(lines),
    text: [
      heading,
      textLines.join('\n'),
      instruction,
      `${footer}\n${unsubscribeLabel}: ${unsubscribeUrl}`,
    ].join('\n\n'),
    html: renderPage({ language, heading, introduction: instruction, content, footer: htmlFooter }),
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
