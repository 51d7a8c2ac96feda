import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { ProportionBar } from '../../../components/common/ProportionBar';
import { ResultHeadline } from '../../../components/results/ResultHeadline';
import { uncertaintyText } from '../../../locales/en/uncertainty';

type ShareHeadlineProps = {
  figure: string;
  sentence: string;
  note: string;
  isTie: boolean;
  /** The share of outcomes in which invest first ends higher. */
  investFirstFraction: number;
  /** The rest of the bar is neutral when some outcomes are ties. */
  hasTies: boolean;
  isStale?: boolean;
};

/** How often invest first ends higher, as a figure, a sentence and a bar. */
export function ShareHeadline(props: ShareHeadlineProps) {
  const { figure, sentence, note, isTie, investFirstFraction, hasTies, isStale } = props;
  // The pattern has one capture group, so the parts at odd indices are strategy names.
  const sentenceParts = sentence.split(uncertaintyText.strategyNamePattern).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <AppText key={index} variant="bodyStrong" color={isStale ? 'textSecondary' : 'textPrimary'}>
        {part}
      </AppText>
    ),
  );

  return (
    <View style={styles.headline}>
      <ResultHeadline figure={figure} isStale={isStale}>
        {sentenceParts}
      </ResultHeadline>
      {!isTie && (
        <ProportionBar
          fraction={investFirstFraction}
          colors={[isStale ? 'textSecondary' : 'investFirst', isStale || hasTies ? 'border' : 'debtFirst']}
        />
      )}
      {note !== '' && (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ headline: { gap: 8 } });
