const entries = (kind, rows) =>
  rows.map(([codePoint, name, fullName = name]) => ({
    codePoint,
    char: String.fromCodePoint(codePoint),
    name,
    fullName,
    kind,
  }));

/** Every Hebrew combining mark in Unicode. */
export const MARKS = [
  ...entries('dot', [
    [0x05c1, 'shin dot'],
    [0x05c2, 'sin dot'],
  ]),
  ...entries('dagesh', [[0x05bc, 'dagesh']]),
  ...entries('rafe', [
    [0x05bf, 'rafe'],
    [0xfb1e, 'varika'],
  ]),
  ...entries('vowel', [
    [0x05b0, 'sheva'],
    [0x05b1, 'hataf segol'],
    [0x05b2, 'hataf patah'],
    [0x05b3, 'hataf kamatz'],
    [0x05b4, 'hiriq'],
    [0x05b5, 'tsere'],
    [0x05b6, 'segol'],
    [0x05b7, 'patah'],
    [0x05b8, 'kamatz'],
    [0x05b9, 'holam'],
    [0x05ba, 'holam haser for vav'],
    [0x05bb, 'kubutz'],
    [0x05c7, 'kamatz katan'],
  ]),
  ...entries('meteg', [[0x05bd, 'meteg']]),
  ...entries('accent', [
    [0x0591, 'etnahta'],
    [0x0592, 'segolta'],
    [0x0593, 'shalshelet'],
    [0x0594, 'zakef katan'],
    [0x0595, 'zakef gadol'],
    [0x0596, 'tipeha'],
    [0x0597, 'revia'],
    [0x0598, 'zarka'],
    [0x0599, 'pashta'],
    [0x059a, 'yetiv'],
    [0x059b, 'tevir'],
    [0x059c, 'geresh'],
    [0x059d, 'geresh mukdam'],
    [0x059e, 'gershayim'],
    [0x059f, 'karnei para'],
    [0x05a0, 'telisha gedola'],
    [0x05a1, 'pazer'],
    [0x05a2, 'atnah hafukh'],
    [0x05a3, 'munah'],
    [0x05a4, 'mahapakh'],
    [0x05a5, 'merkha'],
    [0x05a6, 'merkha kefula'],
    [0x05a7, 'darga'],
    [0x05a8, 'kadma'],
    [0x05a9, 'telisha ketana'],
    [0x05aa, 'yerah ben yomo'],
    [0x05ab, 'ole'],
    [0x05ac, 'iluy'],
    [0x05ad, 'dehi'],
    [0x05ae, 'zinor'],
    [0x05af, 'masora circle'],
  ]),
  ...entries('punctum', [
    [0x05c4, 'upper dot'],
    [0x05c5, 'lower dot'],
  ]),
];

/** The format characters that the keyboard types. All but NBSP take no room. */
export const CONTROLS = [
  ...entries('direction', [
    [0x200f, 'RLM', 'right-to-left mark'],
    [0x200e, 'LRM', 'left-to-right mark'],
    [0x202b, 'RLE', 'right-to-left embedding'],
    [0x202a, 'LRE', 'left-to-right embedding'],
    [0x202d, 'LRO', 'left-to-right override'],
    [0x202e, 'RLO', 'right-to-left override'],
    [0x202c, 'PDF', 'pop directional formatting'],
  ]),
  ...entries('joiner', [
    [0x034f, 'CGJ', 'combining grapheme joiner'],
    [0x200d, 'ZWJ', 'zero width joiner'],
    [0x200c, 'ZWNJ', 'zero width non-joiner'],
  ]),
  ...entries('space', [
    [0x00a0, 'NBSP', 'no-break space'],
    [0x200b, 'ZWSP', 'zero width space'],
  ]),
];

const ALL = [...MARKS, ...CONTROLS];
const BY_CHAR = new Map(ALL.map((entry) => [entry.char, entry]));
const BY_NAME = new Map(ALL.map((entry) => [entry.name, entry]));

export const charNamed = (name) => BY_NAME.get(name).char;

export const kindOf = (char) => BY_CHAR.get(char)?.kind;

/** "U+05D5 U+05BC" */
export const codePointsOf = (text) =>
  [...text]
    .map((char) => `U+${char.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}`)
    .join(' ');

/** A character outside the table goes by its code point. */
export const nameOf = (char) => BY_CHAR.get(char)?.name ?? codePointsOf(char);

/** A cap for marks with no letter. Ezra SIL swallows the dotted circle unless a ZWNJ follows it. */
export const onDottedCircle = (marks) => `\u25cc\u200c${marks}`;
