import { useShallow } from 'zustand/react/shallow';

import { editorText } from '../../../locales/en/editor';
import { formatYearMonth } from '../../../utils/dates';
import { useEditorState, useFormValue } from '../editorContext';
import { SegmentedField, SwitchField } from '../fields/ChoiceFields';
import { MonthField } from '../fields/MonthField';
import { NumberField } from '../fields/NumberField';
import { findFixedRateEnd } from '../form/createFormValues';
import { getHorizonRange } from '../form/horizonRange';

const { cap: text, units } = editorText;

function CapEndField() {
  const monthRange = useEditorState(useShallow((state) => getHorizonRange(state.content)));
  const fixedRateEnd = useEditorState(({ values }) =>
    findFixedRateEnd(values.rateChanges, values.startYearMonth),
  );
  const fixedRateTitle =
    fixedRateEnd === null ? text.untilRateChange : text.fixedRateEnd(formatYearMonth(fixedRateEnd));
  const presets = [
    { value: 'fixedRateEnd', title: fixedRateTitle },
    { value: 'none', title: text.noEnd },
  ];
  return <MonthField name="capEnd" presets={presets} {...monthRange} />;
}

export function OverpaymentCap() {
  const isOn = useFormValue('hasOverpaymentCap');
  const isAmount = useFormValue('capKind') === 'amount';
  return (
    <>
      <SwitchField name="hasOverpaymentCap" detail={text.detail} />
      {isOn && (
        <>
          <SegmentedField name="capKind" labels={text.kinds} />
          <NumberField
            name="capLimit"
            isMoney={isAmount}
            suffix={isAmount ? units.yearly : units.percentYearly}
          />
          <CapEndField />
        </>
      )}
    </>
  );
}
