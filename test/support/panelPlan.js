import { charNamed, kindOf } from '../../hebrew/marks';
import { MEDIAL_METEG, RIGHT_METEG, hasMark, splitLetter } from '../../hebrew/pointing';

const metegKeyFor = (pointed) => {
  if (hasMark(pointed, MEDIAL_METEG)) return MEDIAL_METEG;
  const kinds = [...pointed].map(kindOf);
  return kinds.indexOf('meteg') < kinds.indexOf('vowel') ? RIGHT_METEG : charNamed('meteg');
};

/** The panel presses that point a bare letter like `pointed`: `{ mark, isSecond }`, vowels last. */
export const pressesFor = (pointed) => {
  const marks = splitLetter(pointed).marks.filter((mark) => kindOf(mark) !== 'joiner');
  return marks
    .map((mark, index) => ({
      mark: kindOf(mark) === 'meteg' ? metegKeyFor(pointed) : mark,
      isSecond: marks.slice(0, index).some((other) => kindOf(other) === kindOf(mark)),
    }))
    .sort((a, b) => (kindOf(a.mark) === 'vowel') - (kindOf(b.mark) === 'vowel'));
};
