import SkiaEnvironment from '@shopify/react-native-skia/jestEnv.js';

import { withTimeZoneControl } from './withTimeZoneControl';

export default withTimeZoneControl(SkiaEnvironment);
