import { Dimensions } from 'react-native';

/** Text and fields, but not icons, which keep their size on a phone. */
const SCALED_ELEMENTS = '[dir="auto"]:not([style*="ionicons"])';

/**
 * Enlarges text as the system setting of a phone does. react-native-web drops
 * `maxFontSizeMultiplier`, so text with such a limit is larger here than on a phone.
 */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  const style = document.createElement('style');
  style.textContent = `
    ${SCALED_ELEMENTS}:not(input, textarea) { zoom: ${fontScale}; }
    input, textarea { font-size: ${fontScale}rem !important; }`;
  document.head.append(style);
}
