import { ScreenHeader } from '../../components/common/Header';
import { Screen, ScrollBody } from '../../components/common/Screen';
import { PageIntroduction, Prose } from '../../components/reading/Prose';
import { privacyPolicy } from '../../content/legal/privacy';
import { termsOfUse } from '../../content/legal/terms';
import { learnText } from '../../locales/en/learn';
import type { ScreenProps } from '../../navigation/types';
import { formatDate } from '../../utils/dates';

const LEGAL_DOCUMENTS = { terms: termsOfUse, privacy: privacyPolicy };

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { title, headline, updatedDate, introduction, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollBody>
        <PageIntroduction
          caption={learnText.legal.updated(formatDate(updatedDate))}
          headline={headline}
          introduction={introduction}
        />
        {sections.map((section) => (
          <Prose key={section.heading} section={section} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
