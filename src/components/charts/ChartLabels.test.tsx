import { screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';

import { renderComponent } from '../../../test/renderComponent';
import { ChartLabels, estimateLabelWidth } from './ChartLabels';

it('starts an annotation at the first point to the right of the top value label', () => {
  const inset = 16;
  const valueLabelRight = inset + estimateLabelWidth('$1.2M');
  const plot = { left: valueLabelRight + 4, top: 20, right: 300, bottom: 200 };
  renderComponent(
    <ChartLabels
      scale={{ plot, pointCount: 301, minValue: 0, maxValue: 1.2e6 }}
      width={320}
      inset={inset}
      valueLabels={[{ value: 1.2e6, label: '$1.2M' }]}
      xTicks={[]}
      annotations={[{ index: 0, label: 'Rate 7.25%' }]}
    />,
  );

  const annotationBox = screen.UNSAFE_getAllByType(View).at(-1);

  expect(StyleSheet.flatten(annotationBox.props.style).left).toBeGreaterThanOrEqual(valueLabelRight);
});
