import { SIGN_IN_CODE_LIFETIME_MINUTES, type Language } from '@duemap/contracts';
import { MESSAGES } from '../messages';
import type { Mail } from '../services';
import { html } from './html';
import { COLORS, renderPage } from './layout';

/** The code stays out of the subject, which a locked phone shows. */
export function createSignInMail(request: { to: string; language: Language; code: string }): Mail {
  const { to, language, code } = request;
  const { subject, heading, instruction, footer } = MESSAGES[language].signIn;
  const introduction = instruction(SIGN_IN_CODE_LIFETIME_MINUTES);
  // prettier-ignore
  const content = html`<p dir="ltr" style="margin:20px 0 0;padding:18px 0;border-radius:16px;background:${COLORS.accentTint};font-size:34px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>`;
  return {
    to,
    subject,
    text: [heading, code, introduction, footer].join('\n\n'),
    html: renderPage({ language, heading, introduction, content, footer: html`${footer}` }),
  };
}
