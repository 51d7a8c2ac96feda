import { INPUT_LIMITS } from '../../../config/inputLimits';
import { editorText } from '../../../locales/en/editor';
import { useEditorState } from '../editorContext';
import { FieldRow } from '../fields/FieldRow';
import { MonthField } from '../fields/MonthField';
import { NumberField } from '../fields/NumberField';
import { SectionCard } from './SectionCard';

const { units } = editorText;
const { startYear } = INPUT_LIMITS;

function HorizonField() {
  const derivedText = useEditorState(({ values, content }) =>
    values.horizonYears === null ? String(content.horizonYears) : undefined,
  );
  const hint = derivedText === undefined ? undefined : editorText.horizon.followsTerm;
  return <NumberField name="horizonYears" suffix={units.years} derivedText={derivedText} hint={hint} />;
}

export function HorizonSection() {
  return (
    <SectionCard id="horizon" icon="hourglass-outline" exampleFields={['inflationPct']}>
      <FieldRow minWidths={[124, 168]}>
        <HorizonField />
        <NumberField name="inflationPct" suffix={units.percentYearly} allowsNegative />
      </FieldRow>
      <MonthField
        name="startYearMonth"
        firstMonth={`${startYear.min}-01`}
        lastMonth={`${startYear.max}-12`}
      />
    </SectionCard>
  );
}
