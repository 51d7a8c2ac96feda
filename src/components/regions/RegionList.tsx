import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Region, REGIONS } from '../../config/regions';
import { gainsRuleText, regionNames } from '../../locales/en/regions';
import { rememberGainsRule } from '../../scenario/tax';
import { SPACING } from '../../styles/tokens';
import { OptionRow } from '../common/Choices';
import { GainsRuleChoice } from './GainsRuleChoice';
import { RegionDisc } from './RegionDisc';

export type RegionSelection = { defaultRegion: Region; currentLawRegions: Region[] };

type RegionListProps = {
  selection: RegionSelection;
  onChange(selection: RegionSelection): void;
  /** Listed first, so that the preselected region and its rules are in view without scrolling. */
  firstRegion: Region;
};

/** The regions, with the choice of gains rule inline under the selected one. */
export function RegionList({ selection, onChange, firstRegion }: RegionListProps) {
  const { defaultRegion, currentLawRegions } = selection;
  const regions = [...new Set([firstRegion, ...REGIONS])];
  return (
    <View style={styles.list}>
      {regions.map((region) => (
        <Fragment key={region}>
          <OptionRow
            title={regionNames[region]}
            leading={<RegionDisc region={region} />}
            isSelected={region === defaultRegion}
            onSelect={() => onChange({ ...selection, defaultRegion: region })}
          />
          {region === defaultRegion && gainsRuleText[region] && (
            <View style={styles.rules}>
              <GainsRuleChoice
                region={region}
                isCurrentLaw={currentLawRegions.includes(region)}
                onChange={(isCurrentLaw) =>
                  onChange({
                    ...selection,
                    currentLawRegions: rememberGainsRule(currentLawRegions, region, isCurrentLaw),
                  })
                }
              />
            </View>
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.small },
  rules: { paddingLeft: SPACING.gutter, paddingTop: SPACING.tiny, paddingBottom: SPACING.small },
});
