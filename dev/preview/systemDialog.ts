interface SystemDialog {
  close(): void;
  closed: Promise<void>;
  /** Adds a button, and resolves to whether it closed the dialog. */
  confirm(buttonLabel: string): Promise<boolean>;
}

/** Stands in for an interface that the phone's operating system draws above the app. */
export function showSystemDialog(label: string, ...content: (Node | string)[]): SystemDialog {
  const dialog = Object.assign(document.createElement('dialog'), {
    className: 'system-dialog',
    ariaLabel: label,
    dir: 'ltr',
  });
  const closeButton = Object.assign(document.createElement('button'), {
    textContent: 'Close',
    onclick: () => dialog.close(),
  });
  const container = document.createElement('div');
  container.append(...content);
  dialog.append(container, closeButton);
  document.body.append(dialog);
  dialog.showModal();
  const closed = new Promise(resolve => dialog.addEventListener('close', resolve)).then(() =>
    dialog.remove(),
  );
  async function confirm(textContent: string): Promise<boolean> {
    closeButton.before(
      Object.assign(document.createElement('button'), {
        textContent,
        onclick: () => dialog.close('confirmed'),
      }),
    );
    await closed;
    return dialog.returnValue === 'confirmed';
  }
  return { close: () => dialog.close(), closed, confirm };
}
