import { CONTROLS, MARKS, kindOf } from './marks';
import { LETTERS, openLetter } from './letters';
import { dropMarks } from './pointing';

const charsOf = (entries) => entries.map(({ char }) => char).join('');

const JOINERS = charsOf(CONTROLS.filter(({ kind }) => kind === 'joiner'));
const POINTS = charsOf(MARKS);

// A run needs a Hebrew mark in it, which leaves the joiners of emoji and other scripts alone.
const MARK_RUN = new RegExp(`[${JOINERS}]{0,4}[${POINTS}][${POINTS}${JOINERS}]*`, 'g');
const PRESENTATION_FORM = new RegExp(`(?=[\\ufb1d-\\ufb4f])[${LETTERS}]`, 'g');

// A paseq that stands between two spaces takes one with it.
const PASEQ = / \u05c0(?= )|\u05c0/g;

const isTrop = (mark) => kindOf(mark) === 'accent' || kindOf(mark) === 'meteg';

/** Removes accents, meteg and paseq, and joiners that then join nothing. */
export const withoutTrop = (text) => {
  // A book has a few thousand distinct runs, and hundreds of thousands in all.
  const stripped = new Map();
  const strip = (run) => {
    if (!stripped.has(run)) stripped.set(run, dropMarks([...run], isTrop).join(''));
    return stripped.get(run);
  };
  return text.replace(PASEQ, '').replace(MARK_RUN, strip);
};

/** Removes every Hebrew mark and paseq, the marks inside presentation forms too. */
export const lettersOnly = (text) =>
  text.replace(PASEQ, '').replace(PRESENTATION_FORM, openLetter).replace(MARK_RUN, '');
