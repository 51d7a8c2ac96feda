import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { AppText } from '../../../components/common/AppText';
import { ListRow, RowGroup } from '../../../components/common/Rows';
import { resultsText } from '../../../locales/en/results';

const LINKS = [
  { routeName: 'Splits', icon: 'options-outline', title: resultsText.links.splits },
  { routeName: 'Sensitivity', icon: 'grid-outline', title: resultsText.links.sensitivity },
  { routeName: 'Schedule', icon: 'calendar-outline', title: resultsText.links.schedule },
  { routeName: 'Assumptions', icon: 'list-outline', title: resultsText.links.assumptions },
] as const;

type DetailLinksProps = { scenarioId: string; note?: string };

export const DetailLinks = memo(function DetailLinks({ scenarioId, note }: DetailLinksProps) {
  const navigation = useNavigation();
  return (
    <>
      <RowGroup>
        {LINKS.map(({ routeName, icon, title }) => (
          <ListRow
            key={routeName}
            icon={icon}
            title={title}
            onPress={() => navigation.navigate(routeName, { scenarioId })}
          />
        ))}
      </RowGroup>
      {note !== undefined && (
        <AppText variant="caption" color="textSecondary" align="center">
          {note}
        </AppText>
      )}
    </>
  );
});
