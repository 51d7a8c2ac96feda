import { GainsRuleChoice } from '../../../components/regions/GainsRuleChoice';
import { RegionDisc } from '../../../components/regions/RegionDisc';
import { type Region, REGION_RULES, REGIONS } from '../../../config/regions';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStores } from '../../../hooks/useStores';
import { useUpdateSettings } from '../../../hooks/useUpdateSettings';
import { regionNames } from '../../../locales/en/regions';
import { getRegionCurrency } from '../../../scenario/defaults';
import { createRegionTaxSettings, rememberGainsRule } from '../../../scenario/tax';
import { getDeviceLocale } from '../../../utils/deviceLocale';
import { useEditor, useFormValue } from '../editorContext';
import { OptionField } from '../fields/OptionField';
import { createTaxValues } from '../form/createFormValues';

const REGION_OPTIONS = REGIONS.map((region) => ({
  value: region,
  title: regionNames[region],
  leading: <RegionDisc region={region} />,
}));

/** The region, which applies its defaults when chosen, and its choice of gains rule where it has one. */
export function TaxRegionFields() {
  const { setValues } = useEditor();
  const { settingsStore } = useStores();
  const updateSettings = useUpdateSettings();
  const formatter = useFormatter();
  const region = useFormValue('region');
  const gainsMode = useFormValue('capitalGainsMode');
  const { capitalGainsMode: defaultGainsMode, currentLawGainsMode } = REGION_RULES[region];

  function selectRegion(nextRegion: Region) {
    const tax = createRegionTaxSettings(nextRegion, settingsStore.getState().currentLawRegions);
    const currency = getRegionCurrency(nextRegion, getDeviceLocale().currency);
    setValues({ region: nextRegion, currency, ...createTaxValues(tax, formatter) });
  }

  function selectGainsRule(isCurrentLaw: boolean) {
    setValues({
      capitalGainsMode: isCurrentLaw ? currentLawGainsMode : defaultGainsMode,
      capitalGainsRateOverridePct: '',
    });
    const currentLawRegions = rememberGainsRule(
      settingsStore.getState().currentLawRegions,
      region,
      isCurrentLaw,
    );
    void updateSettings({ currentLawRegions });
  }

  const isEitherRuleOn = gainsMode === currentLawGainsMode || gainsMode === defaultGainsMode;
  return (
    <>
      <OptionField name="region" options={REGION_OPTIONS} onChange={selectRegion} />
      <GainsRuleChoice
        region={region}
        isCurrentLaw={isEitherRuleOn ? gainsMode === currentLawGainsMode : null}
        onChange={selectGainsRule}
      />
    </>
  );
}
