import type { Language } from '@duemap/contracts';
import { MESSAGES } from '../messages';
import { html } from './html';
import { COLORS, renderPage } from './layout';

export function renderUnsubscribePage(
  step: 'confirm' | 'done' | 'invalid',
  language: Language,
): string {
  const { unsubscribe } = MESSAGES[language];
  const { heading, text } = unsubscribe[step];
  // prettier-ignore
  const form = html`<form method="post">
  <button style="width:100%;height:52px;margin-top:20px;border:0;border-radius:16px;background:${COLORS.accent};color:${COLORS.surface};font:inherit;font-weight:600;cursor:pointer">${unsubscribe.action}</button>
</form>`;
  const content = step === 'confirm' ? form : undefined;
  return renderPage({ language, heading, introduction: text, content });
}
