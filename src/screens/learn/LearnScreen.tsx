import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { LargeTitleHeader } from '../../components/common/Header';
import { Icon } from '../../components/common/Icon';
import { ListRow, RowGroup, RowText } from '../../components/common/Rows';
import { Screen, ScrollBody } from '../../components/common/Screen';
import { Touchable } from '../../components/common/Touchable';
import { RegionDisc } from '../../components/regions/RegionDisc';
import { ARTICLE_GROUPS, FEATURED_ARTICLE } from '../../content/articleCatalog';
import { calculateReadingMinutes } from '../../content/readingTime';
import { getRegionArticleId, getTaxYear, TAX_REGIONS, type TaxRegion } from '../../content/regionGuides';
import { useExampleFormatter } from '../../hooks/useExampleFormatter';
import { useSettings } from '../../hooks/useStores';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { learnText } from '../../locales/en/learn';
import { regionNames } from '../../locales/en/regions';
import { FeaturedCard } from './FeaturedCard';

function RegionRow({ region, onPress }: { region: TaxRegion; onPress(): void }) {
  const detail = learnText.region.taxYear(getTaxYear(region));
  return (
    <Touchable
      label={regionNames[region]}
      accessibilityHint={detail}
      onPress={() => onPress()}
      style={styles.regionRow}
    >
      <RegionDisc region={region} />
      <RowText title={regionNames[region]} detail={detail} />
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

export function LearnScreen() {
  const navigation = useNavigation();
  const formatter = useExampleFormatter();
  const { bottomInset } = useTabBarLayout();
  const defaultRegion = useSettings((settings) => settings.defaultRegion);
  const userRegion = TAX_REGIONS.find((region) => region === defaultRegion);

  const openArticle = (articleId: string) => navigation.navigate('Article', { articleId });
  const renderRegionRow = (region: TaxRegion) => (
    <RegionRow key={region} region={region} onPress={() => openArticle(getRegionArticleId(region))} />
  );

  return (
    <Screen>
      <LargeTitleHeader title={learnText.title} subtitle={learnText.subtitle} />
      <ScrollBody bottomInset={bottomInset}>
        <FeaturedCard
          article={FEATURED_ARTICLE}
          readingMinutes={calculateReadingMinutes(FEATURED_ARTICLE, formatter)}
          onPress={() => openArticle(FEATURED_ARTICLE.id)}
        />
        {userRegion && <RowGroup title={learnText.yourRegion}>{renderRegionRow(userRegion)}</RowGroup>}
        {ARTICLE_GROUPS.map(({ title, articles }) => (
          <RowGroup key={title} title={title}>
            {articles.map((article) => (
              <ListRow
                key={article.id}
                icon={article.icon}
                title={article.title}
                detail={article.headline}
                accessory={
                  <AppText variant="caption" color="textSecondary">
                    {learnText.minutes(calculateReadingMinutes(article, formatter))}
                  </AppText>
                }
                onPress={() => openArticle(article.id)}
              />
            ))}
          </RowGroup>
        ))}
        <RowGroup title={userRegion ? learnText.otherRegions : learnText.allRegions}>
          {TAX_REGIONS.filter((region) => region !== userRegion).map(renderRegionRow)}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  regionRow: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
});
