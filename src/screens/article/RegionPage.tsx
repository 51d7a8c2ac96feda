import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ScreenHeader } from '../../components/common/Header';
import { Icon } from '../../components/common/Icon';
import { ListRow, RowGroup } from '../../components/common/Rows';
import { Screen, ScrollBody } from '../../components/common/Screen';
import { PageIntroduction, Prose } from '../../components/reading/Prose';
import { TAX_SCHEDULES } from '../../config/taxBands';
import { taxDragArticle } from '../../content/articles/taxDrag';
import { getTaxYear, REGION_GUIDES, type TaxRegion } from '../../content/regionGuides';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useShowToast } from '../../hooks/useToast';
import { learnText } from '../../locales/en/learn';
import { regionNames } from '../../locales/en/regions';
import { regionOmissions } from '../../locales/en/tax';
import { getRegionCurrency } from '../../scenario/defaults';
import { NextArticleLink } from './NextArticleLink';
import { TaxBandsCard } from './TaxBandsCard';

const text = learnText.region;

export function RegionPage({ region }: { region: TaxRegion }) {
  const { introduction, sections, educationSite } = REGION_GUIDES[region];
  const formatter = useFormatter(getRegionCurrency(region, null));
  const { openExternalUrl } = useServices();
  const showToast = useShowToast();
  const [openEducationSite] = useSingleFlight(() =>
    openExternalUrl(educationSite.url).catch(() => showToast(text.openFailed, 'error')),
  );

  return (
    <Screen>
      <ScreenHeader title={regionNames[region]} />
      <ScrollBody>
        <PageIntroduction
          caption={text.taxYear(getTaxYear(region))}
          headline={text.headline}
          introduction={introduction}
        />
        <Card
          title={text.simplifiedTitle}
          accessory={<Icon name="information-circle-outline" color="accentText" />}
        >
          <AppText variant="label" color="textSecondary">
            {text.simplified}
          </AppText>
        </Card>
        {sections.map((section) => (
          <Prose key={section.heading} section={section} />
        ))}
        {TAX_SCHEDULES[region].map((schedule) => (
          <TaxBandsCard key={schedule.id} schedule={schedule} formatter={formatter} />
        ))}
        <Prose section={{ heading: text.omissionsTitle, paragraphs: [regionOmissions[region]] }} />
        <RowGroup title={text.educationTitle}>
          <ListRow
            icon="library-outline"
            title={educationSite.name}
            detail={text.educationDetail}
            accessory={<Icon name="open-outline" size={18} color="textSecondary" />}
            onPress={openEducationSite}
          />
        </RowGroup>
        <NextArticleLink article={taxDragArticle} />
      </ScrollBody>
    </Screen>
  );
}
