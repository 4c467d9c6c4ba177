import { Compartment, Facet } from '@codemirror/state';
import { Decoration, EditorView, ViewPlugin } from '@codemirror/view';
import { paragraphDirection, strongDirection } from '../hebrew/direction';

const setting = Facet.define({ combine: ([value]) => value });
const slot = new Compartment();

const LINES = {
  rtl: Decoration.line({ attributes: { dir: 'rtl' } }),
  ltr: Decoration.line({ attributes: { dir: 'ltr' } }),
};

const directionAbove = (doc, lineNumber) => {
  for (let number = lineNumber - 1; number > 0; number -= 1) {
    const direction = strongDirection(doc.line(number).text);
    if (direction) return direction;
  }
  return undefined;
};

class LineDirections {
  constructor(view) {
    this.decorate(view);
  }

  update({ view, changes, docChanged, viewportChanged, state, startState }) {
    if (this.top > 0 && changes.touchesRange(0, this.top - 1)) this.top = null;
    const settingChanged = state.facet(setting) !== startState.facet(setting);
    if (docChanged || viewportChanged || settingChanged) this.decorate(view);
  }

  decorate({ state, viewport }) {
    const first = state.doc.lineAt(viewport.from);
    const last = state.doc.lineAt(viewport.to);
    // The look back can be long in a note of figures, so it is not repeated for each key.
    if (this.top !== first.from) this.above = directionAbove(state.doc, first.number);
    this.top = first.from;

    const lines = [];
    let direction = this.above;
    for (let number = first.number; number <= last.number; number += 1) {
      const line = state.doc.line(number);
      direction = paragraphDirection(line.text, state.facet(setting), direction);
      lines.push(LINES[direction].range(line.from));
    }
    this.decorations = Decoration.set(lines);
  }
}

export const directions = (direction) => [
  slot.of(setting.of(direction)),
  EditorView.perLineTextDirection.of(true),
  ViewPlugin.fromClass(LineDirections, { decorations: (plugin) => plugin.decorations }),
];

export const setDirection = (view, direction) =>
  view.dispatch({ effects: slot.reconfigure(setting.of(direction)) });
