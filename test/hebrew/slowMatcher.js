// Find's rules, written for plainness and with nothing of the app's own.

const PAIRS = { '\u05f0': 'וו', '\u05f1': 'וי', '\u05f2': 'יי' };
const FOLDED = { '\u05c7': '\u05b8', '\u05ba': '\u05b9', '\u05f3': "'", '\u05f4': '"' };

/** One item for each letter; the two of a ligature have the same `from`. */
const lettersOf = (text) => {
  const letters = [{ letter: '', marks: [] }];
  [...text].forEach((char, from) => {
    for (const part of char.normalize('NFKD').replace(/./g, (c) => PAIRS[c] ?? FOLDED[c] ?? c)) {
      const last = letters.at(-1);
      if (/[\u034f\u200c\u200d]/.test(part)) last.to = from + 1;
      else if (/\p{M}/u.test(part))
        Object.assign(last, { marks: [...last.marks, part], to: from + 1 });
      else if (!/\p{Cf}/u.test(part))
        letters.push({ letter: part.toLowerCase(), marks: [], from, to: from + 1 });
    }
  });
  return letters;
};

const isSame = (a, b) => a === '' || a === b || /^(\u05be[ -]|[ -]\u05be)$/.test(a + b);

export const slowFindAll = (query, text) => {
  const wanted = lettersOf(query).filter(({ letter, marks }) => letter || marks.length > 0);
  const letters = lettersOf(text).slice(1);
  const isEdge = (index) => letters[index]?.from !== letters[index - 1]?.from;
  const fits = (start) =>
    wanted.every(({ letter, marks }, offset) => {
      const found = letters[start + offset];
      return isSame(letter, found.letter) && marks.every((mark) => found.marks.includes(mark));
    });

  const matches = [];
  for (let start = 0; wanted.length > 0 && start + wanted.length <= letters.length; start += 1) {
    const end = start + wanted.length;
    // A query that starts with a mark takes whatever bears it, a ligature too.
    if ((isEdge(start) || !wanted[0].letter) && isEdge(end) && fits(start)) {
      matches.push({ from: letters[start].from, to: letters[end - 1].to });
      start = end - 1;
    }
  }
  return matches;
};
