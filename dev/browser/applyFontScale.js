import { Dimensions } from 'react-native';

/**
 * Simulates the system font size, which react-native-web fixes at 1. Chromium honors
 * text-size-adjust only under mobile emulation.
 */
export function applyFontScale(fontScale) {
  function reportFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  // As on a phone, icons and text inside a drawing keep their size.
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = `
    #root * { text-size-adjust: ${fontScale * 100}% }
    #root svg *, #root [style*=MaterialDesignIcons] { text-size-adjust: 100% }`;
}
