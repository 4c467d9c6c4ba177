import { formatEditTime } from '../../notes/editTime';
import { summarize } from '../../notes/summaries';
import { hex } from '../support/texts';

const POINTED = hex('05D1 05BC 05B8');

test('the preview is 80 letters, each with its marks', () => {
  expect(summarize({ title: 'T', body: POINTED.repeat(81) })).toEqual({
    heading: { text: 'T', direction: 'ltr' },
    preview: { text: `${POINTED.repeat(80)}…`, direction: 'rtl' },
  });
  expect(summarize({ title: 'T', body: POINTED.repeat(80) }).preview.text).toBe(POINTED.repeat(80));
});

test('a note with no title goes by its first line that shows, or else "Untitled"', () => {
  expect(summarize({ title: ' ', body: '\n \u200f\nשלום\nb' }).heading.text).toBe('שלום');
  expect(summarize({ title: '', body: '\n ' }).heading.text).toBe('Untitled');
});

test("a row follows the note's own direction", () => {
  expect(summarize({ title: 'a', body: 'b' }, 'rtl')).toMatchObject({
    heading: { direction: 'rtl' },
    preview: { direction: 'rtl' },
  });
});

test.each([
  ['2027-01-07T09:38', '9:38 AM'],
  ['2027-01-06T23:59', 'Yesterday'],
  ['2027-01-04T12:00', 'Monday'],
  ['2027-01-09T12:00', 'Jan 9'],
  ['2026-12-28T12:00', 'Dec 28, 2026'],
])('an edit at %s shows as %s', (time, text) => {
  expect(formatEditTime(new Date(time), new Date('2027-01-07T10:00'))).toBe(text);
});
