export const RESEND_MS = 200;

/**
 * The surface's end of the bridge; `editReceiver` is the app's. Each report carries the number of
 * edits made in this `load`, and is repeated, with no text in it, until the app has them all.
 */
export const createEditSender = ({ load, post, getText, getStatus }) => {
  let count = 0;
  let reports = 0;
  let resend = null;
  let isClosed = false;

  const report = async (content) => {
    if (isClosed) return;
    const number = ++reports;
    clearTimeout(resend);
    resend = setTimeout(report, RESEND_MS);
    const isInStep = await post({ load, count, status: getStatus(), ...content });
    if (isInStep && number === reports) clearTimeout(resend);
  };

  return {
    sendStatus: () => report(),
    sendText: () => report({ text: getText() }),
    confirm: (token) => report({ token }),

    sendEdit(edit) {
      count += 1;
      report({ edit });
    },

    close() {
      isClosed = true;
      clearTimeout(resend);
    },
  };
};
