import { editorText } from '../../../locales/en/editor';
import { useEditorFormatter } from '../editorContext';
import { FieldRow } from '../fields/FieldRow';
import { NumberField } from '../fields/NumberField';
import { SectionCard } from './SectionCard';

/** Fits the largest amount, without its currency symbol. */
const AMOUNT_WIDTH = 130;
const SYMBOL_CHARACTER_WIDTH = 13;

export function SpareCashSection() {
  const { currencySymbol } = useEditorFormatter();
  return (
    <SectionCard id="spareCash" icon="wallet-outline">
      <FieldRow minWidths={[AMOUNT_WIDTH + currencySymbol.length * SYMBOL_CHARACTER_WIDTH, 168]}>
        <NumberField name="monthlySurplus" isMoney hint={editorText.spareCashHint} />
        <NumberField name="surplusGrowthPct" suffix={editorText.units.percentYearly} allowsNegative />
      </FieldRow>
    </SectionCard>
  );
}
