import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ScreenHeader } from '../../components/common/Header';
import { Icon } from '../../components/common/Icon';
import { PathDrawing } from '../../components/common/PathDrawing';
import { Screen, ScrollBody } from '../../components/common/Screen';
import { Touchable } from '../../components/common/Touchable';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useToast';
import { aboutText } from '../../locales/en/about';
import { commonText } from '../../locales/en/common';
import { layoutStyles } from '../../styles/theme';

function ExternalLink({ label, url }: { label: string; url: string }) {
  const { openExternalUrl } = useServices();
  const showToast = useShowToast();
  return (
    <Touchable
      role="link"
      label={label}
      onPress={() => openExternalUrl(url).catch(() => showToast(aboutText.linkFailed, 'error'))}
      style={layoutStyles.row}
    >
      <AppText variant="labelStrong" color="accentText" style={layoutStyles.shrink}>
        {label}
      </AppText>
      <Icon name="open-outline" size={16} color="accentText" />
    </Touchable>
  );
}

export function AboutScreen() {
  const version = Constants.expoConfig?.version;
  return (
    <Screen>
      <ScreenHeader title={aboutText.title} />
      <ScrollBody>
        <View style={styles.identity}>
          <PathDrawing icon="wallet-outline" />
          <AppText variant="amount">{commonText.appName}</AppText>
          <AppText color="textSecondary" align="center">
            {aboutText.tagline}
          </AppText>
          {version !== undefined && (
            <AppText variant="label" color="textSecondary">
              {aboutText.version(version)}
            </AppText>
          )}
        </View>
        {aboutText.credits.map(({ title, body, links }) => (
          <Card key={title} title={title} style={styles.credit}>
            <AppText variant="label" color="textSecondary">
              {body}
            </AppText>
            {links.length > 0 && (
              <View style={styles.links}>
                {links.map((link) => (
                  <ExternalLink key={link.url} {...link} />
                ))}
              </View>
            )}
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingBottom: 6 },
  credit: { gap: 4 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, marginBottom: -10 },
});
