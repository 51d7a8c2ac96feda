import type { Region } from '../../config/regions';
import { InsetDisc } from '../common/Icon';

export function RegionDisc({ region }: { region: Region }) {
  return region === 'NONE' ? <InsetDisc icon="globe-outline" /> : <InsetDisc code={region} />;
}
