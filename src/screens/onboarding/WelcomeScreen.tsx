import { useState } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CheckboxRow } from '../../components/common/Choices';
import { DisclaimerPoints } from '../../components/DisclaimerPoints';
import { useServices } from '../../hooks/useServices';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { onboardingText } from '../../locales/en/onboarding';
import type { ScreenProps } from '../../navigation/types';
import { SHORT_WINDOW_HEIGHT, SPACING } from '../../styles/tokens';
import { StepLayout } from './StepLayout';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { getNow } = useServices();
  const updateSettings = useUpdateSettings();
  const [isChecked, setIsChecked] = useState(false);
  // On a short screen the mark is hidden, so that the no-advice statement is in view beside the checkbox.
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  async function acceptDisclaimer() {
    if (await updateSettings({ disclaimerAcceptedAt: getNow().toISOString() })) navigation.navigate('Region');
  }

  const footer = (
    <>
      <CheckboxRow title={onboardingText.acknowledgement} isOn={isChecked} onChange={setIsChecked} />
      <Button label={onboardingText.continue} isDisabled={!isChecked} onPress={acceptDisclaimer} />
    </>
  );
  return (
    <StepLayout stepNumber={1} footer={footer}>
      <View style={styles.introduction}>
        {!isShortWindow && (
          <Image source={require('../../../assets/icon.png')} style={styles.mark} aria-hidden />
        )}
        <AppText variant={isShortWindow ? 'amount' : 'largeTitle'} role="heading">
          {onboardingText.tagline}
        </AppText>
        <AppText color="textSecondary">{onboardingText.introduction}</AppText>
      </View>
      <DisclaimerPoints />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.small, paddingBottom: SPACING.tiny, gap: SPACING.small },
  mark: { width: 76, height: 76, borderRadius: 20, marginBottom: SPACING.gap },
});
