import { uriOf } from './blobs.js';
import { stored } from './storage.js';

const print = async (page) => {
  const response = await fetch('/pdf', { method: 'POST', body: page });
  if (!response.ok) throw new Error(await response.text());
  return response.blob();
};

/**
 * A page cannot make a PDF, so the preview's server prints it with Chromium. Where that is out of
 * reach, as when the browser is set offline, the file is the page itself.
 */
export const createPrinting = () => ({
  toPdf: async (html, fileName) => {
    stored('printed').set({ fileName, html });
    const page = new Blob([html], { type: 'text/html' });
    return print(page).then(
      (pdf) => uriOf(pdf, fileName),
      () => uriOf(page, `${fileName}.html`),
    );
  },
});
