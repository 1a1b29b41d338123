import { CODE_LIFETIME_MINUTES, PURGE_DELAY_DAYS } from '../retention.js';

const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };
const CODE_NOTE = `The code works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`;

/** Each template returns plain text only; `renderHtml` escapes all of it. */
const TEMPLATES = {
  verification: ({ code }) => ({
    subject: 'Your Gridcall verification code',
    paragraphs: ['Enter this code in the app to confirm your e-mail address.', CODE_NOTE],
    code,
    footer: "If you didn't create a Gridcall account, you can ignore this e-mail.",
  }),
  passwordReset: ({ code }) => ({
    subject: 'Your Gridcall password reset code',
    paragraphs: ['Enter this code in the app to choose a new password.', CODE_NOTE],
    code,
    footer: "If you didn't ask for this, ignore this e-mail. Your password stays the same.",
  }),
  accountExists: () => ({
    subject: 'You already have a Gridcall account',
    paragraphs: [
      'This address already has a confirmed account, so there is no code to enter.',
      'Sign in with your password. If you have forgotten it, reset it from the sign-in screen.',
    ],
    footer: "If this wasn't you, ignore this e-mail. Nothing has changed.",
  }),
  accountPendingDeletion: () => ({
    subject: 'Your Gridcall account is being deleted',
    paragraphs: [
      'The account for this address was deleted, so it can no longer be used.',
      `Its data is erased ${PURGE_DELAY_DAYS} days after the request. You can then create a new account with the same address.`,
    ],
    footer: 'You are getting this because someone entered your address in the Gridcall app.',
  }),
  invite: ({ teamName, inviterName, jobTitle }) => ({
    subject: `Join ${teamName} on Gridcall`,
    paragraphs: [
      `${inviterName} has invited you to join ${teamName}${jobTitle ? ` as ${jobTitle}` : ''}.`,
      'Open the Gridcall app, sign in or create a free account with this e-mail address, and answer the invite under Teams.',
      "The team learns nothing about you until you accept. After that, its managers see the dates you're busy, but never the reason.",
    ],
    footer: "If you don't know this team, you can ignore this e-mail.",
  }),
};

function escapeHtml(text) {
  return text.replaceAll(/[&<>"']/g, character => HTML_ENTITIES[character]);
}

function renderHtml({ subject, paragraphs, code, footer }) {
  const paragraphHtml = paragraphs.map(
    paragraph => `<p style="margin:0 0 12px">${escapeHtml(paragraph)}</p>`,
  );
  const codeHtml = code
    ? `<p style="margin:20px 0;font:700 34px/1 Menlo,Consolas,monospace;letter-spacing:8px">${escapeHtml(code)}</p>`
    : '';
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;padding:24px 12px;background:#f3f4f6;color:#14171c;font:16px/1.5 -apple-system,'Segoe UI',Roboto,sans-serif">
<div style="max-width:480px;margin:0 auto;padding:28px;background:#ffffff;border-radius:12px">
<p style="margin:0 0 20px;font-size:14px;font-weight:800;letter-spacing:2px">GRIDCALL</p>
<h1 style="margin:0 0 12px;font-size:22px;line-height:1.25">${escapeHtml(subject)}</h1>
${paragraphHtml.join('\n')}
${codeHtml}
<p style="margin:20px 0 0;font-size:14px;color:#5b626e">${escapeHtml(footer)}</p>
</div>
</body>
</html>`;
}

/** @returns {{ subject: string, text: string, html: string }} */
export function renderMail(template, parameters) {
  const content = TEMPLATES[template](parameters);
  const text = [...content.paragraphs, content.code, content.footer].filter(Boolean).join('\n\n');
  return { subject: content.subject, text, html: renderHtml(content) };
}
