import { ViewPlugin } from '@codemirror/view';
import { findRowStart, flushLayout } from './coordinates';
import { createScrollEffect, getScrollAnchor, getVisibleRange } from './scrollAnchor';
import {
  VISIBLE_MARGIN,
  addMargin,
  hasSpacers,
  isPositionRendered,
  isRangeRendered,
  setRenderedRange,
  spacersField,
} from './spacers';

const MINIMUM_MARGIN = VISIBLE_MARGIN / 2;

/** With the margins, this is under LONG_LINE_LENGTH, so CodeMirror adds no spacers of its own. */
const MAXIMUM_VISIBLE_LENGTH = 10000;

const limitLength = ({ from, to }, length) => ({ from, to: Math.min(to, from + length) });

const renderVisibleRange = (view) => {
  const visibleRange = getVisibleRange(view);
  const limitedRange = limitLength(visibleRange, MAXIMUM_VISIBLE_LENGTH);
  if (!view.inView || isRangeRendered(view.state, addMargin(limitedRange, MINIMUM_MARGIN))) return;

  const { from, to } = addMargin(limitedRange, VISIBLE_MARGIN);
  // Starting at a row boundary keeps the following rows from wrapping differently.
  const alignedFrom = isPositionRendered(view.state, from) ? findRowStart(view, from) : from;
  const scrollEffect = createScrollEffect(getScrollAnchor(view, visibleRange));
  view.dispatch({ effects: [setRenderedRange.of({ from: alignedFrom, to }), scrollEffect] });
  flushLayout(view);
};

class VisibleRangeTracker {
  constructor(view) {
    this.view = view;
    this.frameId = null;
  }

  update() {
    this.scheduleRender();
  }

  scheduleRender() {
    if (this.frameId !== null || !hasSpacers(this.view.state)) return;
    this.frameId = requestAnimationFrame(() => {
      this.frameId = null;
      renderVisibleRange(this.view);
    });
  }

  destroy() {
    cancelAnimationFrame(this.frameId);
  }
}

/** Renders only the part of a long line that is near the screen. */
export const virtualization = [
  spacersField,
  ViewPlugin.fromClass(VisibleRangeTracker, {
    eventObservers: {
      scroll() {
        this.scheduleRender();
      },
    },
  }),
];
