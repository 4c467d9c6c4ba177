import { EditorView } from '@codemirror/view';
import { flushLayout } from './coordinates';

const MAXIMUM_RETRY_COUNT = 3;

/**
 * After scrolling to a target, CodeMirror renders the lines above it and corrects their estimated
 * heights, which can push the target off screen. This repeats the scroll if a height changed.
 */
export const createScrollRetry = () => {
  let lastScroll = null;
  let retryCount = 0;

  const recordScroll = (view, range, options) => {
    lastScroll = { range, options, contentHeight: view.contentHeight };
    // A later measurement may come from the user's own scrolling, which must not be reverted.
    queueMicrotask(() => {
      lastScroll = null;
      retryCount = 0;
    });
    return false;
  };

  const retryScroll = ({ view, transactions }) => {
    if (transactions.length > 0) lastScroll = null;
    if (!lastScroll || retryCount === MAXIMUM_RETRY_COUNT) return;
    const { range, options, contentHeight } = lastScroll;
    if (view.contentHeight === contentHeight) return;
    retryCount += 1;
    view.dispatch({ effects: EditorView.scrollIntoView(range, options) });
    flushLayout(view);
  };

  return [EditorView.scrollHandler.of(recordScroll), EditorView.updateListener.of(retryScroll)];
};
