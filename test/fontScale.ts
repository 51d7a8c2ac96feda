import { Dimensions } from 'react-native';

/** Sets the system's text size. Call it before rendering. The Jest presets start at 2. */
export function setFontScale(fontScale) {
  Dimensions.set({
    window: { ...Dimensions.get('window'), fontScale },
    screen: { ...Dimensions.get('screen'), fontScale },
  });
}
