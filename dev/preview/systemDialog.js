export const element = (tag, properties, ...children) => {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
};

/**
 * Draws what a phone's system would draw over the app, and gives the label of the button that
 * closed it. A `modal` one holds the app up meanwhile.
 */
export const showSystemDialog = ({ title, content = [], buttons, modal = false }) =>
  new Promise((resolve) => {
    const dialog = element(
      'dialog',
      { ariaLabel: title },
      element(
        'form',
        { method: 'dialog' },
        element('h2', {}, title),
        element('p', {}, ...content),
        element('footer', {}, ...buttons.map((value) => element('button', { value }, value))),
      ),
    );
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
    document.body.append(dialog);
    // Unlike show(), the attribute leaves the focus in the field that is being typed in.
    if (modal) dialog.showModal();
    else dialog.open = true;
  });
