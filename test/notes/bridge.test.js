import * as fc from 'fast-check';
import { createEditReceiver } from '../../notes/editReceiver';
import { createEditSender } from '../../notes/editSender';
import { anyEdit, edited } from '../support/arbitraries';

beforeEach(() => jest.useFakeTimers());

/** Both ends, joined by a slow wire that loses a message for each `true` in `losses`. */
const connect = (losses = []) => {
  const carry = (deliver) => void (losses.shift() || setTimeout(deliver, 5));
  const receiver = createEditReceiver({
    text: 'אב',
    send: ({ type, token }) => carry(() => sender[type](token)),
    onBody: () => {},
    onStatus: () => {},
  });
  const surface = receiver.start();
  const sender = createEditSender({
    load: surface.load,
    getText: () => surface.text,
    getStatus: () => ({}),
    post: (report) =>
      new Promise((resolve) =>
        carry(() => {
          const answer = receiver.receive(JSON.parse(JSON.stringify(report)));
          carry(() => resolve(answer));
        }),
      ),
  });
  const edit = (editFor) => {
    const record = editFor(surface.text);
    surface.text = edited(surface.text, record);
    sender.sendEdit(record);
  };
  return { receiver, sender, surface, edit };
};

const append = (text) => ({
  start: text.length,
  deletedText: '',
  insertedText: 'ג',
  caretAfter: 3,
});

test('whichever messages are lost, the app ends up with the text and the wire goes quiet', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(anyEdit, fc.nat(300))),
      fc.array(fc.boolean(), { maxLength: 30, size: 'max' }),
      async (edits, losses) => {
        const { receiver, surface, edit } = connect([...losses]);
        for (const [editFor, pause] of edits) {
          edit(editFor);
          await jest.advanceTimersByTimeAsync(pause);
        }
        await jest.advanceTimersByTimeAsync(20000);
        expect(String(receiver.body())).toBe(surface.text);
        expect(jest.getTimerCount()).toBe(0);
      },
    ),
  );
});

test('settling waits for the last key, even if its message was lost', async () => {
  const { receiver, edit } = connect([true]);
  edit(append);
  const body = receiver.settle().then(() => String(receiver.body()));
  await jest.advanceTimersByTimeAsync(1000);
  expect(await body).toBe('אבג');
});

test('settling gives up on a dead surface within two seconds', async () => {
  const { receiver, sender } = connect();
  sender.close();
  const settled = jest.fn();
  receiver.settle().then(settled);
  await jest.advanceTimersByTimeAsync(2000);
  expect(settled).toHaveBeenCalled();
});

test('a restarted surface gets the newest text and caret, and the old one is not heard', async () => {
  const { receiver, edit } = connect();
  edit(append);
  await jest.advanceTimersByTimeAsync(20);
  expect(receiver.start()).toEqual({ load: 2, text: 'אבג', caret: 3 });
  receiver.receive({ load: 1, count: 9, text: '' });
  expect(String(receiver.body())).toBe('אבג');
});

test('an edit that does not fit the text is not applied', () => {
  const { receiver } = connect();
  const edit = { start: 0, deletedText: 'x', insertedText: '', caretAfter: 0 };
  expect(receiver.receive({ load: 1, count: 1, edit })).toBe(false);
  expect(String(receiver.body())).toBe('אב');
});
