import heFormat from './layouts/he-format.json';
import heLetters from './layouts/he-letters.json';
import heSymbols from './layouts/he-symbols.json';
import heTrop from './layouts/he-trop.json';
import yiFormat from './layouts/yi-format.json';
import yiLetters from './layouts/yi-letters.json';
import yiSymbols from './layouts/yi-symbols.json';

const layouts = [heLetters, heTrop, heSymbols, heFormat, yiLetters, yiSymbols, yiFormat];

export default layouts;
