import { type ChunkedTask, runInChunks } from '../../engine/chunkedRunner';
import type { PdfDocument } from '../../services/files/types';
import { createSafeFileName } from '../../utils/fileNames';
import { generateAssumptionSections } from '../chunkedAssumptions';
import type { ExportSource } from '../exportSource';
import { createMoneyBasis } from '../moneyBasis';
import { createAssumptionReportSections } from './assumptionSections';
import type { ReportContext } from './blocks';
import { createChartSection } from './chartSection';
import { paginateSections, type Section } from './pagination';
import { getBodySize, getPaper, type Paper } from './paper';
import { renderDocument } from './renderDocument';
import { createHeadlineSection, createStrategySection, createTitleSection } from './summarySections';
import { createUncertaintySection } from './uncertaintySection';
import { generateYearlySection } from './yearlySection';

function createReportContext(source: ExportSource, paper: Paper): ReportContext {
  const { results, inputs, isTodaysMoney } = source;
  const { width, height } = getBodySize(paper);
  const featuredIndices = [0, Math.floor(results.length / 2), results.length - 1];
  return {
    ...source,
    moneyBasis: createMoneyBasis(inputs, isTodaysMoney),
    featuredResults: results.filter((_, index) => featuredIndices.includes(index)),
    bodyWidth: width,
    bodyHeight: height,
  };
}

function* generateHtml(source: ExportSource, paper: Paper): ChunkedTask<string> {
  const context = createReportContext(source, paper);
  const { results, simulation } = context;
  const assumptionSections = yield* generateAssumptionSections(source, source.formatter);
  const steps = [
    () => createTitleSection(context),
    () => createHeadlineSection(context),
    () => createStrategySection(context),
    () => createChartSection(context, 'balances'),
    () => createChartSection(context, results.length > 1 ? 'difference' : 'netWorth'),
    () => (simulation ? createUncertaintySection(context, simulation) : []),
    () => createAssumptionReportSections(context, assumptionSections),
  ];

  let sections: Section[] = [];
  for (const [stepIndex, createSections] of steps.entries()) {
    sections = sections.concat(createSections());
    yield stepIndex / steps.length;
  }
  sections.push(yield* generateYearlySection(context));
  return renderDocument(paginateSections(sections, context.bodyHeight), source, paper);
}

/** Builds the report, in chunks, as one self-contained HTML document with explicit pages. */
export async function createPdfDocument(source: ExportSource): Promise<PdfDocument> {
  const paper = getPaper(source.content.region);
  return {
    ...paper,
    fileName: createSafeFileName(source.content.name, 'pdf'),
    html: await runInChunks(generateHtml(source, paper), {}),
  };
}
