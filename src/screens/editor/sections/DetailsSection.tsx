import { Field } from '../../../components/common/Field';
import { FilledInput } from '../../../components/common/Inputs';
import { CURRENCY_SYMBOLS } from '../../../config/currencies';
import { currencyNames } from '../../../locales/en/editor';
import { useEditor, useFormValue } from '../editorContext';
import { FieldAnchor } from '../fields/FieldAnchor';
import { OptionField } from '../fields/OptionField';
import { getFieldHeading, useTextField } from '../fields/useField';
import { SectionCard } from './SectionCard';

function NameField() {
  const { error, focusInput, inputProps } = useTextField('name');
  const heading = getFieldHeading('name');
  return (
    <FieldAnchor name="name" onReveal={focusInput}>
      <Field {...heading} error={error}>
        <FilledInput {...inputProps} label={heading.label} selectTextOnFocus returnKeyType="done" />
      </Field>
    </FieldAnchor>
  );
}

export function DetailsSection() {
  const { setValues, savedValues } = useEditor();
  const currency = useFormValue('currency');
  // A device or an imported file may bring a currency that has no symbol here.
  const currencies = new Set([...Object.keys(CURRENCY_SYMBOLS), savedValues.currency, currency]);
  const options = [...currencies].map((code) => ({
    value: code,
    title: [code, currencyNames[code]].filter(Boolean).join(' · '),
  }));
  return (
    <SectionCard id="details" icon="pricetag-outline">
      <NameField />
      <OptionField name="currency" options={options} onChange={(code) => setValues({ currency: code })} />
    </SectionCard>
  );
}
