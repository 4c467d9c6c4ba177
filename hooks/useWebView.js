import { useMemo, useReducer } from 'react';
import webViewOptions from '../surface/webViewOptions';

/** The `dom` prop and `key` for a DOM component. Android cannot reuse a web view that has died. */
const useWebView = () => {
  const [key, restart] = useReducer((count) => count + 1, 0);
  const dom = useMemo(
    () => ({
      ...webViewOptions,
      onRenderProcessGone: restart,
      onContentProcessDidTerminate: restart,
    }),
    [],
  );
  return { key, dom, restart };
};

export default useWebView;
