/** The `dom` prop of our DOM components. */
const webViewOptions = {
  // Expo's own web view takes every touch, which cancels a pinch, and cannot be given focus.
  useExpoDOMWebView: false,
  // The size is the user's choice for this note, so the system's text size must not multiply it.
  textZoom: 100,
  setBuiltInZoomControls: false,
  overScrollMode: 'never',
  bounces: false,
  contentInsetAdjustmentBehavior: 'never',
  keyboardDisplayRequiresUserAction: false,
  hideKeyboardAccessoryView: true,
  style: { flex: 1 },
};

export default webViewOptions;
