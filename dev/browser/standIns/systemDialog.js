export function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

/** Shows a dialog in the manner of the phone's own, and resolves to the key of the chosen answer. */
export function showSystemDialog(message, answers = { ok: 'OK' }) {
  const dialog = createElement('dialog', {
    className: 'system-dialog',
    ariaLabel: 'System dialog',
  });
  dialog.append(createElement('p', { textContent: message }));
  for (const [key, label] of Object.entries(answers)) {
    dialog.append(
      createElement('button', { textContent: label, onclick: () => dialog.close(key) }),
    );
  }
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue || Object.keys(answers).at(-1));
    };
  });
}
