import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup } from '../../../components/common/Rows';
import { resultsText as text } from '../../../locales/en/results';

type MoreStrategiesRowProps = { scenarioId: string; shownCount: number; lockedCount: number };

/** Says why there are not more strategy cards: some are locked, or only one is on. */
export function MoreStrategiesRow({ scenarioId, shownCount, lockedCount }: MoreStrategiesRowProps) {
  const navigation = useNavigation();
  if (lockedCount === 0 && shownCount > 1) return null;
  return (
    <RowGroup>
      {lockedCount > 0 ? (
        <ListRow
          icon="diamond-outline"
          {...text.lockedSplits(lockedCount)}
          isLocked
          onPress={() => navigation.navigate('Paywall', { feature: 'splits' })}
        />
      ) : (
        <ListRow
          icon="git-compare-outline"
          {...text.singleStrategy}
          onPress={() => navigation.navigate('Editor', { scenarioId })}
        />
      )}
    </RowGroup>
  );
}
