import { commonText } from '../../locales/en/common';
import { disclaimerText } from '../../locales/en/disclaimer';
import { pdfText } from '../../locales/en/export';
import { formatInstantDate } from '../../utils/dates';
import type { ExportSource } from '../exportSource';
import { markup } from './markup';
import type { Block } from './pagination';
import type { Paper } from './paper';
import { createStyleSheet } from './styleSheet';

/** assets/mark.svg on the icon's navy. */
const MARK = markup`<svg viewBox="0 0 1024 1024" fill="none" stroke-linecap="round" stroke-width="88" aria-hidden="true">
  <rect width="1024" height="1024" rx="230" fill="#0B1220"/>
  <path d="M240 524H300C470 524 600 640 790 752" stroke="#4287F5"/>
  <path d="M240 524H300C510 524 650 440 790 272" stroke="#FF6800"/>
  <circle cx="250" cy="524" r="80" fill="#FFFFFF"/>
</svg>`;

/** Each page has its own header and footer, because WebKit does not repeat fixed elements in print. */
export function renderDocument(pages: Block[][][], { content, runAt }: ExportSource, paper: Paper): string {
  const renderPage = (parts: Block[][], pageIndex: number) => markup`<div class="page">
    <header>
      ${MARK}<b class="heading">${commonText.appName}</b>
      <p class="small" dir="auto">${pageIndex === 0 ? pdfText.kind : content.name}</p>
      <span class="small muted">${pdfText.runDate(formatInstantDate(runAt))}</span>
    </header>
    <main>${parts.map((blocks) => markup`<section>${blocks.map((block) => block.content)}</section>`)}</main>
    <footer><p class="muted">${disclaimerText.full}</p><b>${pdfText.pageNumber(pageIndex + 1, pages.length)}</b></footer>
  </div>`;

  return markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${content.name}</title>
<style>${{ html: createStyleSheet(paper) }}</style>
</head>
<body>${pages.map(renderPage)}</body>
</html>`.html;
}
