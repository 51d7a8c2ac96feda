import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Divider } from '../../../components/common/Card';
import { Field } from '../../../components/common/Field';
import { NumberInput } from '../../../components/common/Inputs';
import { editorText } from '../../../locales/en/editor';
import { optionText } from '../../../locales/en/options';
import { layoutStyles } from '../../../styles/theme';
import { useEditorFormatter, useEditorState, useFormField, useFormValue } from '../editorContext';
import { RateChanges } from '../entries/RateChanges';
import { SegmentedField, SwitchField } from '../fields/ChoiceFields';
import { FieldAnchor } from '../fields/FieldAnchor';
import { FieldRow } from '../fields/FieldRow';
import { NumberField } from '../fields/NumberField';
import { getFieldHeading, useTextField } from '../fields/useField';
import { describeRepayment, listRepayments } from '../form/describeLoan';
import { findDisclosure } from '../form/sectionFields';
import { KnownRepayment } from './KnownRepayment';
import { OverpaymentCap } from './OverpaymentCap';
import { Disclosure, SectionCard } from './SectionCard';

const { loan: text, units } = editorText;

function TermField() {
  const { error, focusInput, inputProps } = useTextField('termYears');
  const { field: monthsField } = useFormField('termMonths');
  return (
    <FieldAnchor name="termYears" onReveal={focusInput}>
      <Field {...getFieldHeading('termYears')} error={error}>
        <FieldRow minWidths={[88, 98]}>
          <NumberInput {...inputProps} label={text.termYears} suffix={units.years} />
          <NumberInput
            label={text.termMonths}
            suffix={units.months}
            placeholder="0"
            value={monthsField.value}
            onChangeText={monthsField.onChange}
            onFocus={inputProps.onFocus}
            onBlur={inputProps.onBlur}
            isInvalid={inputProps.isInvalid}
          />
        </FieldRow>
      </Field>
    </FieldAnchor>
  );
}

function OffsetField() {
  const isAboveBalance = useEditorState(({ content: { loan } }) => loan.offsetBalance > loan.balance);
  return (
    <NumberField
      name="offsetBalance"
      isMoney
      placeholder="0"
      hint={isAboveBalance ? text.offsetAboveBalance : undefined}
    />
  );
}

function MinimumRepayment() {
  const formatter = useEditorFormatter();
  const repayment = useEditorState(({ content }) => {
    const [firstEntry] = listRepayments(content);
    return firstEntry ? describeRepayment(firstEntry, content.loan.frequency, formatter) : null;
  });
  return (
    <View accessible style={layoutStyles.spreadRow}>
      <AppText variant="label" color="textSecondary">
        {text.minimumRepayment}
      </AppText>
      <AppText variant="bodyStrong" color={repayment === null ? 'textSecondary' : 'textPrimary'}>
        {repayment ?? text.noFigure}
      </AppText>
    </View>
  );
}

export function LoanSection() {
  const region = useFormValue('region');
  const frequency = useFormValue('frequency');
  const isOffsetTarget = useFormValue('extraPaymentTarget') === 'offset';
  const isOffsetRare = findDisclosure('offsetBalance', region) !== undefined;
  const isCompoundingRare = findDisclosure('compounding', region) !== undefined;

  return (
    <SectionCard id="loan" icon="home-outline">
      <NumberField name="balance" isMoney />
      <FieldRow minWidths={[112, 198]}>
        <NumberField name="annualRatePct" suffix={units.percent} />
        <TermField />
      </FieldRow>
      {!isOffsetRare && <OffsetField />}
      {!isCompoundingRare && (
        <SegmentedField name="compounding" labels={optionText.compounding} hint={text.canadianCompounding} />
      )}
      <SegmentedField name="frequency" labels={optionText.frequency} />
      <MinimumRepayment />
      <Disclosure id="loan">
        <KnownRepayment />
        <Divider />
        <RateChanges />
        <Divider />
        <OverpaymentCap />
        <Divider />
        <SwitchField name="acceleratedRepayment" detail={text.accelerated[frequency]} />
        {isCompoundingRare && <SegmentedField name="compounding" labels={optionText.compounding} />}
        <Divider />
        {isOffsetRare && <OffsetField />}
        <SegmentedField
          name="extraPaymentTarget"
          labels={optionText.extraPaymentTarget}
          hint={isOffsetTarget ? text.offsetTargetHint : undefined}
        />
        <SegmentedField name="releasedOffsetTarget" labels={optionText.releasedOffsetTarget} />
      </Disclosure>
    </SectionCard>
  );
}
