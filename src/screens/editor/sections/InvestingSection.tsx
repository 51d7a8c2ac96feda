import { editorText } from '../../../locales/en/editor';
import { SwitchField } from '../fields/ChoiceFields';
import { FieldRow } from '../fields/FieldRow';
import { NumberField } from '../fields/NumberField';
import { Disclosure, SectionCard } from './SectionCard';

const { investing: text, units } = editorText;

export function InvestingSection() {
  return (
    <SectionCard
      id="investing"
      icon="trending-up-outline"
      exampleFields={['expectedReturnPct', 'incomeYieldPct', 'feePct']}
    >
      <NumberField
        name="expectedReturnPct"
        suffix={units.percentYearly}
        hint={text.returnHint}
        allowsNegative
      />
      <FieldRow minWidths={[120, 120]}>
        <NumberField name="incomeYieldPct" suffix={units.percentYearly} />
        <NumberField name="feePct" suffix={units.percentYearly} />
      </FieldRow>
      <Disclosure id="investing">
        <NumberField name="volatilityPct" suffix={units.percentYearly} hint={text.volatilityHint} />
        <SwitchField name="reinvestIncome" detail={text.reinvestDetail} />
      </Disclosure>
    </SectionCard>
  );
}
