import type { SeriesStyle } from '../../styles/seriesStyles';
import type { ColorName } from '../../styles/tokens';

/** A series may be shorter than the chart's longest one; it then ends early. */
export type ChartLine = SeriesStyle & {
  key: string;
  values: number[];
  /** 'solid' glows and has an end marker. 'dashed' is thin and secondary. 'thin' suits dense data. */
  stroke: 'solid' | 'dashed' | 'thin';
  /** A gradient between the line and zero. */
  hasFill?: boolean;
};

export type ChartBand = { key: string; color: ColorName; lowValues: number[]; highValues: number[] };

/** A labelled vertical rule, such as a rate change. */
export type ChartAnnotation = { index: number; label: string };

export type ChartReadout = {
  title: string;
  columnTitles?: string[];
  rows: { label: string; marker?: SeriesStyle; values: string[] }[];
};
