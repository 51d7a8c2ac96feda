import type { Region } from '../../config/regions';
import type { InflationFigure } from '../../config/settings';

export type InflationSource = { fetchLatestFigure(region: Region): Promise<InflationFigure> };
