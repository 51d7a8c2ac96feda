import type { IconName } from '../components/common/Icon';
import type { HelpTopic } from '../config/helpTopics';
import type { RunOptions } from '../engine';
import type { SeriesStyle } from '../styles/seriesStyles';
import type { Formatter } from '../utils/formatter';

export type ProseSection = {
  heading: string;
  paragraphs: string[];
  /** A bulleted list, shown after `paragraphs`. */
  points?: string[];
};

export type FigureUnit = 'money' | 'signedMoney' | 'percent' | 'fraction' | 'months' | 'count';

export type ExampleLine = SeriesStyle & { label: string; isDashed?: boolean };

export type ExampleResult<FigureKey extends string = string, LineKey extends string = string> = {
  figures: Record<FigureKey, number>;
  /** Amounts at evenly spaced points from the start to `EXAMPLE_HORIZON_YEARS`. */
  lines: Record<LineKey, number[]>;
  /** A shaded range, in the colour of the first line. */
  band?: { lowValues: number[]; highValues: number[] };
};

/** Only `calculate` runs the engine. The rest is static, so the layout is complete before the result arrives. */
export type WorkedExample<FigureKey extends string = string, LineKey extends string = string> = {
  describeInputs(formatter: Formatter): string;
  chartCaption: string;
  lines: Record<LineKey, ExampleLine>;
  figures: Record<FigureKey, { label: string; unit: FigureUnit }>;
  /** Contains no computed figure. exampleClaims.test.ts checks each direction that it states. */
  conclusion: string;
  calculate(options: RunOptions): Promise<ExampleResult<NoInfer<FigureKey>, NoInfer<LineKey>>>;
};

type ArticleSection = ProseSection & {
  /** The "?" buttons that open this section. */
  topics?: HelpTopic[];
  /** Shown after the section. */
  example?: WorkedExample;
};

export type Article = {
  id: string;
  icon: IconName;
  title: string;
  headline: string;
  introduction: string;
  sections: ArticleSection[];
};

export type RegionGuide = {
  introduction: string;
  sections: ProseSection[];
  educationSite: { name: string; url: string };
};

export type LegalDocument = {
  title: string;
  headline: string;
  /** 'YYYY-MM-DD' */
  updatedDate: string;
  introduction: string;
  sections: ProseSection[];
};
