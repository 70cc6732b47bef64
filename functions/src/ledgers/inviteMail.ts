import { createInviteUrl, formatInviteCode } from '@safi/core/account';
import { escapeHtml } from '@safi/core/primitives';
import type { Language } from '@safi/core/records';

import type { Mail } from '../shared/mailer';
import { INVITE_MAIL_MESSAGES } from './inviteMailMessages';

interface InviteMailInput {
  email: string;
  code: string;
  /** The language of the subject and of the first section. */
  language: Language;
  ownerName: string;
  ledgerName: string;
}

/** Line breaks, control characters and the characters that override text direction. */
const UNSAFE_CHARACTERS = /[\s\p{Cc}\p{Bidi_Control}]+/gu;

/** Mail clients load no style sheet. The colours are those of the app's light theme. */
const STYLES = {
  body: 'margin:0;padding:24px 12px;background:#F7F4EF;color:#26231D;font:15px/1.6 system-ui,Tahoma,sans-serif',
  card: 'max-width:440px;margin:0 auto 12px;padding:24px;background:#FFFFFF;border:1px solid #E7E2D8;border-radius:16px',
  brand: 'margin:0;color:#0059E0;font-size:17px;font-weight:700',
  heading: 'margin:8px 0;font-size:22px;line-height:1.4;overflow-wrap:anywhere',
  code: 'padding:16px 8px;background:#F7F4EF;border-radius:12px;font:700 24px Menlo,Consolas,monospace;text-align:center',
  button:
    'display:block;padding:14px;background:#0066FF;color:#FFFFFF;border-radius:26px;font-weight:700;text-align:center;text-decoration:none',
  footnote: 'margin:16px 0 0;color:#69655C;font-size:13px',
};

function sanitizeName(name: string): string {
  return name.replace(UNSAFE_CHARACTERS, ' ').trim();
}

function renderTextSection({ code, language, ownerName, ledgerName }: InviteMailInput): string {
  const { formatHeading, introduction, instruction, footnote } = INVITE_MAIL_MESSAGES[language];
  const heading = formatHeading(ownerName, ledgerName);
  return [heading, introduction, instruction, formatInviteCode(code), createInviteUrl(code), footnote].join('\n\n');
}

function renderHtmlSection({ code, language, ownerName, ledgerName }: InviteMailInput): string {
  const messages = INVITE_MAIL_MESSAGES[language];
  const heading = messages.formatHeading(`<bdi>${escapeHtml(ownerName)}</bdi>`, `<bdi>${escapeHtml(ledgerName)}</bdi>`);
  return `<div lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}" style="${STYLES.card}">
<p style="${STYLES.brand}">${messages.appName}</p>
<h1 style="${STYLES.heading}">${heading}</h1>
<p>${messages.introduction}</p>
<p>${messages.instruction}</p>
<p dir="ltr" style="${STYLES.code}">${formatInviteCode(code)}</p>
<a href="${createInviteUrl(code)}" style="${STYLES.button}">${messages.action}</a>
<p style="${STYLES.footnote}">${messages.footnote}</p>
</div>`;
}

/** The recipient's language is unknown, so the mail has a section in each. */
export function buildInviteMail(input: InviteMailInput): Mail {
  const ownerName = sanitizeName(input.ownerName);
  const ledgerName = sanitizeName(input.ledgerName);
  const languages: Language[] = input.language === 'ar' ? ['ar', 'en'] : ['en', 'ar'];
  const sections = languages.map((language) => ({ ...input, ownerName, ledgerName, language }));
  return {
    to: input.email,
    subject: INVITE_MAIL_MESSAGES[input.language].formatHeading(ownerName, ledgerName),
    text: sections.map(renderTextSection).join('\n\n---\n\n'),
    html: `<!doctype html>
<html lang="${input.language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"></head>
<body style="${STYLES.body}">${sections.map(renderHtmlSection).join('\n')}</body>
</html>`,
  };
}
