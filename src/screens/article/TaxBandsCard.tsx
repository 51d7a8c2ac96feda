import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { DividedList } from '../../components/common/Rows';
import type { TaxBand, TaxSchedule } from '../../config/taxBands';
import { learnText } from '../../locales/en/learn';
import { describeIncomeRange, describeTaxSchedule } from '../../locales/en/tax';
import { layoutStyles } from '../../styles/theme';
import type { Formatter } from '../../utils/formatter';

const text = learnText.region;

function TaxBandRow({ band, formatter }: { band: TaxBand; formatter: Formatter }) {
  const { marginalRatePct, dividendRatePct, gainsRatePct } = band;
  const { formatPercent } = formatter;
  return (
    <View accessible style={[layoutStyles.row, styles.row]}>
      <View style={layoutStyles.fill}>
        <AppText variant="tabular">{describeIncomeRange(band, formatter)}</AppText>
        {dividendRatePct !== undefined && gainsRatePct !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {text.bandRates(formatPercent(dividendRatePct), formatPercent(gainsRatePct))}
          </AppText>
        )}
      </View>
      <AppText variant="tabularStrong">{formatPercent(marginalRatePct)}</AppText>
    </View>
  );
}

/** `formatter` must be in the currency of the schedule's region. */
export function TaxBandsCard({ schedule, formatter }: { schedule: TaxSchedule; formatter: Formatter }) {
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="heading" role="heading">
          {text.bandsTitle}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {describeTaxSchedule(schedule)}
        </AppText>
      </View>
      <DividedList>
        {schedule.bands.map((band) => (
          <TaxBandRow key={band.id} band={band} formatter={formatter} />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6, paddingBottom: 10 }, row: { paddingVertical: 9 } });
