import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { paywallText } from '../../locales/en/paywall';

const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalLinks() {
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {LEGAL_DOCUMENTS.map((document) => (
        <Touchable
          key={document}
          role="link"
          label={paywallText[document]}
          onPress={() => navigation.navigate('Legal', { document })}
          style={styles.link}
        >
          <AppText variant="caption" color="textSecondary" style={styles.linkText}>
            {paywallText[document]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: 10 },
  linkText: { textDecorationLine: 'underline' },
});
