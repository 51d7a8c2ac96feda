import {
  BlurMask,
  Canvas,
  DashPathEffect,
  Group,
  Line,
  LinearGradient,
  Path,
  vec,
} from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';

import {
  type ChartScale,
  createAreaPath,
  createLinePath,
  getPointX,
  getValueY,
} from '../../reports/chartGeometry';
import { useTheme } from '../../styles/theme';
import type { ChartAnnotation, ChartBand, ChartLine } from './types';

const STROKE_WIDTHS: Record<ChartLine['stroke'], number> = { solid: 3, dashed: 1.6, thin: 1.4 };

type ChartCanvasProps = {
  scale: ChartScale;
  width: number;
  tickValues: number[];
  lines: ChartLine[];
  bands: ChartBand[];
  annotations: ChartAnnotation[];
  maxPointCount?: number;
};

/** The Skia layer of a chart. Context does not reach a Canvas's children, so colours are resolved here. */
export function ChartCanvas({
  scale,
  width,
  tickValues,
  lines,
  bands,
  annotations,
  maxPointCount,
}: ChartCanvasProps) {
  const { colors } = useTheme();
  const { top, bottom } = scale.plot;

  function renderFill({ key, color, values }: ChartLine) {
    const zeroOffset = (getValueY(scale, 0) - top) / (bottom - top);
    return (
      <Path key={key} path={createAreaPath(scale, values, undefined, maxPointCount)}>
        <LinearGradient
          start={vec(0, top)}
          end={vec(0, bottom)}
          colors={[`${colors[color]}40`, `${colors[color]}05`, `${colors[color]}40`]}
          positions={[0, zeroOffset, 1]}
        />
      </Path>
    );
  }

  function renderLine({ key, color, values, stroke }: ChartLine) {
    const path = createLinePath(scale, values, maxPointCount);
    return (
      <Group key={key} color={colors[color]} style="stroke" strokeCap="round" strokeJoin="round">
        {stroke === 'solid' && (
          <Path path={path} strokeWidth={7} opacity={0.22}>
            <BlurMask blur={6} style="normal" />
          </Path>
        )}
        <Path path={path} strokeWidth={STROKE_WIDTHS[stroke]}>
          {stroke === 'dashed' && <DashPathEffect intervals={[4, 5]} />}
        </Path>
      </Group>
    );
  }

  return (
    <Canvas style={StyleSheet.absoluteFill}>
      {tickValues.map((value) => {
        const y = getValueY(scale, value);
        return (
          <Line
            key={value}
            p1={vec(0, y)}
            p2={vec(width, y)}
            strokeWidth={1}
            color={value === 0 ? colors.border : colors.divider}
          />
        );
      })}
      {annotations.map(({ index }) => {
        const x = getPointX(scale, index);
        return (
          <Line key={index} p1={vec(x, top)} p2={vec(x, bottom)} strokeWidth={1} color={colors.textSecondary}>
            <DashPathEffect intervals={[2, 3]} />
          </Line>
        );
      })}
      {bands.map(({ key, color, lowValues, highValues }) => (
        <Path
          key={key}
          path={createAreaPath(scale, highValues, lowValues, maxPointCount)}
          color={colors[color]}
          opacity={0.22}
        />
      ))}
      {lines.filter((line) => line.hasFill).map(renderFill)}
      {lines.map(renderLine)}
    </Canvas>
  );
}
