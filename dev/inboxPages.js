import escape from 'escape-html';
import express from 'express';

const STYLE = `
  body { font: 16px/1.5 system-ui, sans-serif; margin: 0 auto; max-width: 44rem; padding: 1rem; }
  ul { list-style: none; padding: 0; }
  li { border-top: 1px solid #8886; padding: 0.75rem 0; }
  small { display: block; }
  iframe { background: white; border: 1px solid #8886; height: 75vh; width: 100%; }`;

const page = (title, body, head = '') => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<link rel="icon" href="data:,">
<title>${escape(title)}</title>
<style>${STYLE}</style>${head}
<main><h1>${escape(title)}</h1>${body}</main>
</html>`;

const details = ({ to, receivedAt }) =>
  `<small>To ${escape(to)} at ${receivedAt.toLocaleTimeString()}</small>`;

const row = (mail, index) =>
  `<li><a href="/mails/${index}">${escape(mail.subject)}</a>${details(mail)}</li>`;

const listPage = (mails) =>
  page(
    'Cradlenote development inbox',
    mails.length > 0
      ? `<ul>${mails.map(row).reverse().join('')}</ul>`
      : '<p>No mail yet. Whatever the server sends, to any address, arrives here.</p>',
    '<meta http-equiv="refresh" content="3">',
  );

// The frame runs no script, and opens the mail's links in a tab of their own.
const mailPage = (mail) =>
  page(
    mail.subject,
    `<p><a href="/">Back to the inbox</a>${details(mail)}</p>
    ${mail.link ? `<p><a href="${escape(mail.link)}">Follow the link in this mail</a></p>` : ''}
    <iframe title="The mail" sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${escape(`${mail.html}<base target="_blank">`)}"></iframe>`,
  );

export const createInboxPages = (mails) =>
  express()
    .get('/', (request, response) => response.send(listPage(mails)))
    .get('/mails/:index', (request, response) => {
      const mail = mails[Number(request.params.index)];
      return mail ? response.send(mailPage(mail)) : response.redirect('/');
    });
