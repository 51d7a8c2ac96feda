import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { RegionList, type RegionSelection } from '../../components/regions/RegionList';
import { getRegionForCountry } from '../../config/regions';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { onboardingText } from '../../locales/en/onboarding';
import type { ScreenProps } from '../../navigation/types';
import { SPACING } from '../../styles/tokens';
import { getDeviceLocale } from '../../utils/deviceLocale';
import { StepLayout } from './StepLayout';

export function RegionScreen({ navigation }: ScreenProps<'Region'>) {
  const updateSettings = useUpdateSettings();
  const deviceRegion = getRegionForCountry(getDeviceLocale().countryCode);
  const [selection, setSelection] = useState<RegionSelection>({
    defaultRegion: deviceRegion,
    currentLawRegions: [],
  });

  return (
    <StepLayout
      stepNumber={2}
      onBack={navigation.goBack}
      footer={<Button label={onboardingText.finish} onPress={() => updateSettings(selection)} />}
    >
      <View style={styles.introduction}>
        <AppText variant="amount" role="heading">
          {onboardingText.regionTitle}
        </AppText>
        <AppText color="textSecondary">{onboardingText.regionIntroduction}</AppText>
      </View>
      <Card style={styles.card}>
        <RegionList selection={selection} onChange={setSelection} firstRegion={deviceRegion} />
      </Card>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.small, gap: SPACING.tiny },
  card: { padding: 10 },
});
