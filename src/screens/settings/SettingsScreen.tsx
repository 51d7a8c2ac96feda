import { useNavigation } from '@react-navigation/native';

import { LargeTitleHeader } from '../../components/common/Header';
import { ListRow, RowGroup } from '../../components/common/Rows';
import { Screen, ScrollBody } from '../../components/common/Screen';
import { Spinner } from '../../components/common/Spinner';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { aboutText } from '../../locales/en/about';
import { backupText } from '../../locales/en/backup';
import { commonText } from '../../locales/en/common';
import { paywallText } from '../../locales/en/paywall';
import { settingsText } from '../../locales/en/settings';
import { AppearanceSetting } from './AppearanceSetting';
import { CurrencyDisplaySetting } from './CurrencyDisplaySetting';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { InflationSetting } from './InflationSetting';
import { PremiumBanner } from './PremiumBanner';
import { RegionSetting } from './RegionSetting';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { bottomInset } = useTabBarLayout();
  const { restorePurchases, isRestoring } = useRestorePurchases();

  return (
    <Screen>
      <LargeTitleHeader title={settingsText.title}>
        <PremiumBanner />
      </LargeTitleHeader>
      <ScrollBody bottomInset={bottomInset}>
        <RowGroup>
          <RegionSetting />
          <CurrencyDisplaySetting />
          <InflationSetting />
          <AppearanceSetting />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="refresh-outline"
            title={paywallText.restore}
            onPress={restorePurchases}
            accessory={isRestoring ? <Spinner label={commonText.loading} /> : undefined}
          />
          <ListRow
            icon="archive-outline"
            title={backupText.title}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            icon="document-text-outline"
            title={aboutText.disclaimer.title}
            onPress={() => navigation.navigate('Disclaimer')}
          />
          <DeleteAllDataRow />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="information-circle-outline"
            title={aboutText.title}
            onPress={() => navigation.navigate('About')}
          />
          <ListRow
            icon="reader-outline"
            title={paywallText.terms}
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title={paywallText.privacy}
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
