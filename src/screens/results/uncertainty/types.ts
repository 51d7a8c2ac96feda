import type { ReactNode } from 'react';

import type { ScenarioDetail } from '../../../scenario/types';

/** `viewSelector` goes first in the view's top panel, so that it scrolls away with it. */
export type UncertaintyViewProps = { detail: ScenarioDetail; viewSelector: ReactNode };
