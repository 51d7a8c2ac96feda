import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ScreenHeader } from '../../components/common/Header';
import { Notice } from '../../components/common/Notice';
import { Screen, ScrollBody } from '../../components/common/Screen';
import { DisclaimerPoints } from '../../components/DisclaimerPoints';
import { useSettings } from '../../hooks/useStores';
import { aboutText } from '../../locales/en/about';
import { disclaimerText } from '../../locales/en/disclaimer';
import { formatInstantDate } from '../../utils/dates';

export function DisclaimerScreen() {
  const text = aboutText.disclaimer;
  const acceptedAt = useSettings((settings) => settings.disclaimerAcceptedAt);
  return (
    <Screen>
      <ScreenHeader title={text.title} />
      <ScrollBody>
        <DisclaimerPoints />
        <Card title={text.fullTitle}>
          <AppText>{disclaimerText.full}</AppText>
          {acceptedAt !== null && (
            <Notice icon="checkmark-circle-outline">{text.acceptedOn(formatInstantDate(acceptedAt))}</Notice>
          )}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
