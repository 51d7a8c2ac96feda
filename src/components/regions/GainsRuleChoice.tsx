import { StyleSheet, View } from 'react-native';

import type { Region } from '../../config/regions';
import { gainsRuleText } from '../../locales/en/regions';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { OptionRow } from '../common/Choices';

type GainsRuleChoiceProps = {
  region: Region;
  /** null when neither rule is on, because the user chose another gains mode. */
  isCurrentLaw: boolean | null;
  onChange(isCurrentLaw: boolean): void;
};

/** The default gains rule beside current law. Renders nothing for a region where they agree. */
export function GainsRuleChoice({ region, isCurrentLaw, onChange }: GainsRuleChoiceProps) {
  const text = gainsRuleText[region];
  if (!text) return null;
  return (
    <View style={styles.choice}>
      <AppText variant="label">{text.question}</AppText>
      <OptionRow {...text.defaultRule} isSelected={isCurrentLaw === false} onSelect={() => onChange(false)} />
      <OptionRow {...text.currentLaw} isSelected={isCurrentLaw === true} onSelect={() => onChange(true)} />
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: SPACING.small } });
