import type { Language } from '@duemap/contracts';
import { html, type Html } from './html';

/** The app's light theme. Mail clients need inline styles and tables. */
export const COLORS = {
  background: '#F7F4F1',
  surface: '#FFFFFF',
  border: '#E4DED9',
  text: '#1A1614',
  textSecondary: '#69635F',
  accent: '#AE4A29',
  accentTint: '#FBE9E1',
};

const FONT_FAMILY = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

interface Page {
  language: Language;
  heading: string;
  introduction: string;
  content?: Html;
  footer?: Html;
}

export function renderPage({ language, heading, introduction, content, footer }: Page): string {
  const [dir, textAlign] = language === 'ar' ? ['rtl', 'right'] : ['ltr', 'left'];
  // Some clients drop the attributes of <html> and <body>, so the wrapper repeats them.
  // prettier-ignore
  return html`<!doctype html>
<html lang="${language}" dir="${dir}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${heading}</title>
</head>
<body style="margin:0;background:${COLORS.background}">
<div lang="${language}" dir="${dir}" style="padding:28px 16px;background:${COLORS.background};color:${COLORS.text};font:15px/1.5 ${FONT_FAMILY};text-align:${textAlign}">
  <div style="max-width:520px;margin:0 auto">
    <p style="margin:0 8px 16px;font-size:20px;font-weight:700;letter-spacing:-0.5px;color:${COLORS.accent}">Duemap</p>
    <div style="padding:24px 20px;border:1px solid ${COLORS.border};border-radius:24px;background:${COLORS.surface}">
      <h1 style="margin:0 0 6px;font-size:22px;line-height:1.3">${heading}</h1>
      <p style="margin:0;color:${COLORS.textSecondary}">${introduction}</p>
      ${content ?? ''}
    </div>
    <p style="margin:16px 8px 0;font-size:13px;color:${COLORS.textSecondary}">${footer ?? ''}</p>
  </div>
</div>
</body>
</html>`.source;
}
