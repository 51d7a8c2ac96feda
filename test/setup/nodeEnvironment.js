import { TestEnvironment } from 'jest-environment-node';

import { withTimeZoneControl } from './withTimeZoneControl';

export default withTimeZoneControl(TestEnvironment);
