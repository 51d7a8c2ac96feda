import { useShallow } from 'zustand/react/shallow';

import { Field } from '../../../components/common/Field';
import { MAX_RATE_CHANGE_COUNT } from '../../../config/inputLimits';
import { entryText } from '../../../locales/en/editorEntries';
import type { ScenarioContent } from '../../../scenario/types';
import { formatYearMonth } from '../../../utils/dates';
import type { Formatter } from '../../../utils/formatter';
import { useEditorFormatter, useEditorState, useFormField } from '../editorContext';
import { FieldAnchor } from '../fields/FieldAnchor';
import { getFieldHeading } from '../fields/useField';
import { describeRepayment, listRepayments } from '../form/describeLoan';
import { EntryList } from './EntryList';
import { type RateChange, RateChangeSheet } from './RateChangeSheet';

const text = entryText.rateChange;

/** What each rate change does to the repayment, by its month. Empty while the loan is invalid. */
function describeEffects(content: ScenarioContent, formatter: Formatter): Record<string, string | undefined> {
  const { rateChanges, frequency } = content.loan;
  const repayments = listRepayments(content);
  if (repayments.length === 0) return {};
  return Object.fromEntries(
    rateChanges.map(({ effectiveYearMonth }) => {
      const entry = repayments.find((repayment) => repayment.effectiveYearMonth === effectiveYearMonth);
      return [
        effectiveYearMonth,
        entry ? text.repayment(describeRepayment(entry, frequency, formatter)) : text.outsideTerm,
      ];
    }),
  );
}

export function RateChanges() {
  const formatter = useEditorFormatter();
  const { field } = useFormField('rateChanges');
  const effects = useEditorState(useShallow((state) => describeEffects(state.content, formatter)));

  const describeEntry = ({ annualRatePct, effectiveYearMonth }: RateChange) => ({
    title: text.summary(formatter.formatPercent(annualRatePct, 3), formatYearMonth(effectiveYearMonth)),
    detail: effects[effectiveYearMonth],
  });
  return (
    <FieldAnchor name="rateChanges">
      <Field
        {...getFieldHeading('rateChanges')}
        hint={field.value.length > 0 ? text.repaymentNote : undefined}
      >
        <EntryList
          name="rateChanges"
          entries={field.value}
          maxCount={MAX_RATE_CHANGE_COUNT}
          text={text}
          getDate={(change) => change.effectiveYearMonth}
          describeEntry={describeEntry}
          EntryEditor={RateChangeSheet}
          onChange={field.onChange}
        />
      </Field>
    </FieldAnchor>
  );
}
