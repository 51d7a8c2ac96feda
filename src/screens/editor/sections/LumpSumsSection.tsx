import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { HelpButton } from '../../../components/common/HelpButton';
import { MAX_LUMP_SUM_COUNT } from '../../../config/inputLimits';
import { entryText } from '../../../locales/en/editorEntries';
import { optionText } from '../../../locales/en/options';
import { layoutStyles } from '../../../styles/theme';
import { formatDate } from '../../../utils/dates';
import { useEditorFormatter, useFormField } from '../editorContext';
import { EntryList } from '../entries/EntryList';
import { type LumpSum, LumpSumSheet } from '../entries/LumpSumSheet';
import { FieldAnchor } from '../fields/FieldAnchor';
import { getFieldHeading } from '../fields/useField';
import { SectionCard } from './SectionCard';

const text = entryText.lumpSum;

export function LumpSumsSection() {
  const { formatExactMoney } = useEditorFormatter();
  const { field } = useFormField('lumpSums');
  const { label, helpTopic } = getFieldHeading('lumpSums');

  const describeEntry = ({ amount, date, target }: LumpSum) => ({
    title: formatExactMoney(amount),
    detail: `${formatDate(date)} · ${optionText.lumpSumTarget[target]}`,
  });
  return (
    <FieldAnchor name="lumpSums">
      <SectionCard
        id="lumpSums"
        icon="gift-outline"
        accessory={<HelpButton topic={helpTopic} subject={label} />}
      >
        <EntryList
          name="lumpSums"
          entries={field.value}
          maxCount={MAX_LUMP_SUM_COUNT}
          text={text}
          getDate={(lumpSum) => lumpSum.date}
          describeEntry={describeEntry}
          EntryEditor={LumpSumSheet}
          onChange={field.onChange}
        />
        {/* A sheet cannot open Learn, so the target's "?" is here. */}
        {field.value.length > 0 && (
          <View style={layoutStyles.row}>
            <AppText variant="label" color="textSecondary" style={layoutStyles.fill}>
              {text.targetHelp}
            </AppText>
            <HelpButton topic="lumpSumTarget" subject={text.targetHelp} />
          </View>
        )}
      </SectionCard>
    </FieldAnchor>
  );
}
