import { StateEffect, StateField } from '@codemirror/state';

/** A message for the app to show. */
export const notice = StateEffect.define();

/** The last message. Its number tells a repeat from the same one reported again. */
export const noticeField = StateField.define({
  create: () => ({ noticeNumber: 0, noticeText: '' }),
  update(value, { effects }) {
    const noticeText = effects.find((effect) => effect.is(notice))?.value;
    return noticeText ? { noticeNumber: value.noticeNumber + 1, noticeText } : value;
  },
});
