import { Fragment } from 'react';

import { AppText } from '../../../components/common/AppText';
import { OptionRow } from '../../../components/common/Choices';
import { SelectField } from '../../../components/common/Field';
import { Sheet } from '../../../components/common/Sheet';
import { REGION_RULES } from '../../../config/regions';
import { TAX_SCHEDULES, type TaxBand } from '../../../config/taxBands';
import { useFormatter } from '../../../hooks/useFormatter';
import { editorText } from '../../../locales/en/editor';
import { describeIncomeRange, describeTaxBand, describeTaxSchedule } from '../../../locales/en/tax';
import { formatInputNumber } from '../../../utils/formatInputNumber';
import type { Formatter } from '../../../utils/formatter';
import { useEditor, useFormValue } from '../editorContext';
import { getFieldHeading } from '../fields/useField';
import { useSheet } from '../fields/useSheet';

const text = editorText.tax;

function describeBandRates({ marginalRatePct, gainsRatePct }: TaxBand, { formatPercent }: Formatter): string {
  const rate = formatPercent(marginalRatePct);
  return gainsRatePct === undefined
    ? text.bandDetail(rate)
    : text.bandDetailWithGains(rate, formatPercent(gainsRatePct));
}

/** Picks the marginal rate by income. Renders nothing for a region without bands. */
export function TaxBandField() {
  const { setValues } = useEditor();
  const region = useFormValue('region');
  const bandId = useFormValue('bandId');
  const formatter = useFormatter(REGION_RULES[region].currency ?? undefined);
  const { openSheet, sheetProps } = useSheet();
  const heading = getFieldHeading('bandId');
  if (TAX_SCHEDULES[region].length === 0) return null;

  function selectBand(band: TaxBand) {
    setValues({
      bandId: band.id,
      marginalRatePct: formatInputNumber(band.marginalRatePct, formatter),
      dividendCreditOverridePct: '',
      capitalGainsRateOverridePct: '',
    });
    sheetProps.onClose();
  }

  return (
    <>
      <SelectField
        {...heading}
        value={describeTaxBand(region, bandId, formatter) ?? text.typedRate}
        onPress={openSheet}
      />
      <Sheet {...sheetProps} title={heading.label}>
        {TAX_SCHEDULES[region].map((schedule) => (
          <Fragment key={schedule.id}>
            <AppText variant="labelStrong" color="textSecondary" role="heading">
              {describeTaxSchedule(schedule)}
            </AppText>
            {schedule.bands.map((band) => (
              <OptionRow
                key={band.id}
                title={describeIncomeRange(band, formatter)}
                detail={describeBandRates(band, formatter)}
                isSelected={band.id === bandId}
                onSelect={() => selectBand(band)}
              />
            ))}
          </Fragment>
        ))}
      </Sheet>
    </>
  );
}
