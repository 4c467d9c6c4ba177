import { RESEND_MS } from './editSender';
import { applyEdit, ropeOf } from './edits';

const CONFIRM_TRIES = 8;

// The whole text is costly to send, so a request gets this long before it is repeated.
const TEXT_WAIT_MS = 500;

/**
 * The app's copy of an open note's body, kept in step with the surface by `editSender`'s reports.
 * `send(command)` reaches the surface, or is lost.
 */
export const createEditReceiver = ({ text, send, onBody, onStatus }) => {
  let body = ropeOf(text);
  let caret = null;
  let load = 0;
  let count = 0;
  let askedAt = null;
  let tokens = 0;
  const waiting = new Map();

  const take = (report) => {
    const isNext = report.edit && report.count === count + 1;
    const next =
      report.text === undefined ? isNext && applyEdit(body, report.edit) : ropeOf(report.text);
    if (!next) return;
    body = next;
    count = report.count;
    caret = report.edit?.caretAfter ?? caret;
    onBody(body);
  };

  const askForText = () => {
    if (askedAt !== null && Date.now() - askedAt < TEXT_WAIT_MS) return;
    askedAt = Date.now();
    send({ type: 'sendText' });
  };

  return {
    body: () => body,

    /** A surface is starting: from here on, only its reports count. */
    start() {
      load += 1;
      count = 0;
      askedAt = null;
      return { load, caret, text: String(body) };
    },

    /** Returns false while the app lacks some of the sender's edits. */
    receive(report) {
      if (report.load !== load || report.count < count) return true;
      take(report);
      const isInStep = report.count === count;
      onStatus({ ...report.status, isInStep });
      if (isInStep) {
        askedAt = null;
        waiting.get(report.token)?.();
      } else {
        askForText();
      }
      return isInStep;
    },

    /** Waits until the surface confirms its last edit, but not for ever: it may have died. */
    settle: () =>
      new Promise((resolve) => {
        const token = ++tokens;
        let retry;
        const finish = () => {
          clearTimeout(retry);
          waiting.delete(token);
          resolve();
        };
        const ask = (triesLeft) => {
          retry = setTimeout(triesLeft > 1 ? () => ask(triesLeft - 1) : finish, RESEND_MS);
          send({ type: 'confirm', token });
        };
        waiting.set(token, finish);
        ask(CONFIRM_TRIES);
      }),
  };
};
