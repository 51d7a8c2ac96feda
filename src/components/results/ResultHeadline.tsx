import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, FigureText } from '../common/AppText';

type ResultHeadlineProps = {
  /** Says what the figure is. */
  caption?: string;
  figure: string;
  isStale?: boolean;
  /** One plain sentence. */
  children: ReactNode;
};

export function ResultHeadline({ caption, figure, isStale, children }: ResultHeadlineProps) {
  return (
    <View accessible>
      {caption !== undefined && (
        <AppText variant="label" color="textSecondary">
          {caption}
        </AppText>
      )}
      <FigureText variant="display" color={isStale ? 'textSecondary' : 'textPrimary'}>
        {figure}
      </FigureText>
      <AppText color="textSecondary">{children}</AppText>
    </View>
  );
}
