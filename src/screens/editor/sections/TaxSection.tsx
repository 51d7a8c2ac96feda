import { AppText } from '../../../components/common/AppText';
import { Notice } from '../../../components/common/Notice';
import type { Region } from '../../../config/regions';
import { useFormatter } from '../../../hooks/useFormatter';
import { editorText } from '../../../locales/en/editor';
import { optionText } from '../../../locales/en/options';
import { describeEffectiveTaxRates, regionOmissions } from '../../../locales/en/tax';
import { deriveScenarioInputs } from '../../../scenario/inputs';
import { CAPITAL_GAINS_MODES } from '../../../scenario/options';
import { getDefaultDividendCreditPct, getDefaultGainsRatePct } from '../../../scenario/tax';
import type { TaxSettings } from '../../../scenario/types';
import { useEditor, useEditorState, useFormValue } from '../editorContext';
import { SegmentedField, SwitchField } from '../fields/ChoiceFields';
import { FieldRow } from '../fields/FieldRow';
import { NumberField } from '../fields/NumberField';
import { OptionField } from '../fields/OptionField';
import { Disclosure, SectionCard } from './SectionCard';
import { TaxBandField } from './TaxBandField';
import { TaxRegionFields } from './TaxRegionFields';

const { tax: text, units } = editorText;
const GAINS_MODE_OPTIONS = CAPITAL_GAINS_MODES.map((mode) => ({
  value: mode,
  title: optionText.capitalGainsMode[mode],
}));

const getRegionGainsRatePct = (region: Region, tax: TaxSettings) =>
  getDefaultGainsRatePct(region, tax) ?? tax.marginalRatePct;

type OverrideFieldProps = {
  name: 'dividendCreditOverridePct' | 'capitalGainsRateOverridePct';
  suffix: string;
  getDefaultPct(region: Region, tax: TaxSettings): number;
};

/** While it is empty, the region's own figure applies and is the placeholder. */
function OverrideField({ getDefaultPct, ...fieldProps }: OverrideFieldProps) {
  const { formatNumber } = useFormatter();
  const defaultPct = useEditorState(({ content }) => getDefaultPct(content.region, content.tax));
  const placeholder = Number.isNaN(defaultPct) ? undefined : formatNumber(defaultPct, 2);
  return <NumberField {...fieldProps} placeholder={placeholder} hint={text.overrideHint} />;
}

function AccountField() {
  const region = useFormValue('region');
  const isSheltered = useFormValue('accountType') === 'sheltered';
  const labels = { taxable: optionText.taxableAccount, sheltered: optionText.shelteredAccount[region] };
  return (
    <SegmentedField
      name="accountType"
      labels={labels}
      hint={isSheltered ? text.describeSheltered(region) : undefined}
    />
  );
}

function EffectiveRates() {
  const formatter = useFormatter();
  const description = useEditorState(({ content }) =>
    Object.values(content.tax).some(Number.isNaN)
      ? text.ratesPending
      : describeEffectiveTaxRates(deriveScenarioInputs(content), formatter),
  );
  return (
    <Notice icon="calculator-outline" isEmphasized>
      {description}
    </Notice>
  );
}

export function TaxSection() {
  const { setValues } = useEditor();
  const region = useFormValue('region');
  const creditedShareLabel = optionText.creditedShare[region];

  return (
    <SectionCard id="tax" icon="receipt-outline" exampleFields={['marginalRatePct']}>
      <TaxRegionFields />
      <TaxBandField />
      <FieldRow minWidths={[120, 120]}>
        <NumberField
          name="marginalRatePct"
          hint={text.marginalRateHints[region]}
          suffix={units.percent}
          onEdit={() => setValues({ bandId: null })}
        />
        {creditedShareLabel !== undefined && (
          <NumberField name="creditedSharePct" label={creditedShareLabel} suffix={units.percent} />
        )}
      </FieldRow>
      <AccountField />
      <SwitchField name="interestDeductible" detail={text.deductibleDetail} />
      <Disclosure id="tax">
        <SwitchField name="incomeTaxable" />
        <OverrideField
          name="dividendCreditOverridePct"
          suffix={text.creditUnit}
          getDefaultPct={getDefaultDividendCreditPct}
        />
        <OptionField
          name="capitalGainsMode"
          options={GAINS_MODE_OPTIONS}
          onChange={(capitalGainsMode) => setValues({ capitalGainsMode })}
        />
        <OverrideField
          name="capitalGainsRateOverridePct"
          suffix={units.percent}
          getDefaultPct={getRegionGainsRatePct}
        />
      </Disclosure>
      <EffectiveRates />
      <AppText variant="caption" color="textSecondary">
        {regionOmissions[region]}
      </AppText>
    </SectionCard>
  );
}
