import { useState } from 'react';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/Rows';
import { Sheet } from '../../components/common/Sheet';
import { RegionList } from '../../components/regions/RegionList';
import { useSettings } from '../../hooks/useStores';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { commonText } from '../../locales/en/common';
import { regionNames } from '../../locales/en/regions';
import { settingsText } from '../../locales/en/settings';
import { useDefaultRegion } from './useDefaultRegion';

/** Each choice is stored at once. The sheet stays open, because a region may offer a choice of gains rule. */
export function RegionSetting() {
  const text = settingsText.region;
  const updateSettings = useUpdateSettings();
  const defaultRegion = useDefaultRegion();
  const currentLawRegions = useSettings((settings) => settings.currentLawRegions);
  const [isOpen, setIsOpen] = useState(false);
  // Fixed while the sheet is open, so that the rows do not move under the finger.
  const [firstRegion, setFirstRegion] = useState(defaultRegion);
  const closeSheet = () => setIsOpen(false);

  function openSheet() {
    setFirstRegion(defaultRegion);
    setIsOpen(true);
  }

  return (
    <>
      <ListRow
        icon="earth-outline"
        title={text.title}
        value={regionNames[defaultRegion]}
        onPress={openSheet}
      />
      <Sheet
        isOpen={isOpen}
        title={text.title}
        onClose={closeSheet}
        footer={<Button label={commonText.done} onPress={closeSheet} />}
      >
        <AppText variant="label" color="textSecondary">
          {text.introduction}
        </AppText>
        <RegionList
          selection={{ defaultRegion, currentLawRegions }}
          onChange={updateSettings}
          firstRegion={firstRegion}
        />
      </Sheet>
    </>
  );
}
