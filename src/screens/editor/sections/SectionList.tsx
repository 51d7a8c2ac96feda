import { type ComponentType, memo, useDeferredValue } from 'react';
import { View } from 'react-native';

import { CardColumn } from '../../../components/common/Screen';
import { SECTION_IDS, type SectionId } from '../form/sectionFields';
import { DetailsSection } from './DetailsSection';
import { HorizonSection } from './HorizonSection';
import { InvestingSection } from './InvestingSection';
import { LoanSection } from './LoanSection';
import { LumpSumsSection } from './LumpSumsSection';
import { SpareCashSection } from './SpareCashSection';
import { StrategiesSection } from './StrategiesSection';
import { TaxSection } from './TaxSection';

const SECTIONS: Record<SectionId, ComponentType> = {
  loan: LoanSection,
  spareCash: SpareCashSection,
  lumpSums: LumpSumsSection,
  investing: InvestingSection,
  tax: TaxSection,
  horizon: HorizonSection,
  strategies: StrategiesSection,
  details: DetailsSection,
};

type SectionListProps = { onSectionLayout(id: SectionId, offset: number): void };

export const SectionList = memo(function SectionList({ onSectionLayout }: SectionListProps) {
  // Deferred, so that React mounts the sections in slices and not in one task.
  const isReady = useDeferredValue(true, false);
  if (!isReady) return null;
  return (
    <CardColumn>
      {SECTION_IDS.map((id) => {
        const Section = SECTIONS[id];
        return (
          <View key={id} onLayout={({ nativeEvent }) => onSectionLayout(id, nativeEvent.layout.y)}>
            <Section />
          </View>
        );
      })}
    </CardColumn>
  );
});
