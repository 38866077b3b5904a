/** On the web, react-native-safe-area-context measures the padding of a hidden element. These are an iPhone 14's. */
const INSETS_RULE = 'div[style*="safe-area-inset"] { padding: 47px 0 34px !important; }';

export function applyPhoneInsets(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: INSETS_RULE }));
}
