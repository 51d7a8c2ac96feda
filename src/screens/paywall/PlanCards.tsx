import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { paywallText } from '../../locales/en/paywall';
import type { Product } from '../../services/billing/types';
import { createThemedStyles, layoutStyles, useTheme } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { playSelectionHaptic } from '../../utils/haptics';

const CARD_HEIGHT = 76;
const CARD_GAP = 10;

type PlanCardsProps = {
  products: Product[];
  selectedProduct: Product;
  isDisabled: boolean;
  onSelect(product: Product): void;
};

export function PlanCards({ products, selectedProduct, isDisabled, onSelect }: PlanCardsProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={paywallText.plans} style={styles.cards}>
      {products.map((product) => {
        const isSelected = product === selectedProduct;
        const name = paywallText.planNames[product.period];
        const perPeriod = paywallText.perPeriod[product.period];
        return (
          <Touchable
            key={product.id}
            role="radio"
            label={`${name}, ${product.price} ${perPeriod}`}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => {
              playSelectionHaptic();
              onSelect(product);
            }}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <View style={layoutStyles.fill}>
              <AppText variant="labelStrong">{name}</AppText>
              <View style={styles.price}>
                <AppText variant="amount">{product.price}</AppText>
                <AppText variant="label" color="textSecondary">
                  {perPeriod}
                </AppText>
              </View>
            </View>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={isSelected ? 'accentFill' : 'textSecondary'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

/** As tall as two plan cards, so that nothing moves when the prices arrive. */
export function PlanCardsPlaceholder() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.placeholder}>
      <ActivityIndicator color={colors.accent} aria-hidden />
      <AppText variant="label" color="textSecondary">
        {paywallText.loadingPrices}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cards: { gap: CARD_GAP },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CARD_HEIGHT,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accentFill },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    minHeight: 2 * CARD_HEIGHT + CARD_GAP,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
