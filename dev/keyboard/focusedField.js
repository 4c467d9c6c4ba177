/** The text field that has the focus, as a source for `useWatch`. */
export const focusedField = {
  subscribe(listener) {
    const stop = new AbortController();
    // A press that moves the focus must land before the keyboard's going moves the page.
    const notify = () => setTimeout(listener);
    for (const type of ['focusin', 'pointerup', 'click']) {
      document.addEventListener(type, notify, { capture: true, signal: stop.signal });
    }
    return () => stop.abort();
  },

  get: () => document.activeElement?.closest('input:not([type=checkbox]), [contenteditable=true]'),
};

const edit = (inputType, command, data = null) => {
  const event = new InputEvent('beforeinput', { inputType, data, bubbles: true, cancelable: true });
  if (focusedField.get()?.dispatchEvent(event)) document.execCommand(command, false, data);
};

export const commitText = (text) => edit('insertText', 'insertText', text);
export const pressBackspace = () => edit('deleteContentBackward', 'delete');
export const pressEnter = () => edit('insertParagraph', 'insertParagraph');
