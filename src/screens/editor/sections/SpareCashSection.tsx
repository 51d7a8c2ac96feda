import { editorText } from '../../../locales/en/editor';
import { FieldRow } from '../fields/FieldRow';
import { NumberField } from '../fields/NumberField';
import { SectionCard } from './SectionCard';

export function SpareCashSection() {
  return (
    <SectionCard id="spareCash" icon="wallet-outline">
      <FieldRow minWidths={[140, 168]}>
        <NumberField name="monthlySurplus" isMoney hint={editorText.spareCashHint} />
        <NumberField name="surplusGrowthPct" suffix={editorText.units.percentYearly} allowsNegative />
      </FieldRow>
    </SectionCard>
  );
}
