import { useNavigation } from '@react-navigation/native';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { HelpTopic } from '../../config/helpTopics';
import { commonText } from '../../locales/en/common';
import { IconButton } from './Button';

/** A "?" that opens the Learn section for `topic`. Its 44-point target overhangs, so it adds no height. */
export function HelpButton({ topic, subject }: { topic: HelpTopic; subject: string }) {
  const navigation = useNavigation();

  function openTopic() {
    Keyboard.dismiss();
    navigation.navigate('Article', { topic });
  }

  return (
    <View style={styles.overhang}>
      <IconButton
        icon="help-circle-outline"
        size={20}
        color="textSecondary"
        label={commonText.help(subject)}
        onPress={openTopic}
      />
    </View>
  );
}

const styles = StyleSheet.create({ overhang: { marginVertical: -12, marginHorizontal: -12 } });
