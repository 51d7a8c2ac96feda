import { useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { createThemedStyles } from '../../styles/theme';
import { type ColorName, RADII, SPACING } from '../../styles/tokens';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** A tab has a fixed share of the width, and its one word must not break. */
const TAB_MAX_FONT_SCALE = 1.3;

export type SelectorOption<Value> = {
  value: Value;
  label: string;
  /** What a screen reader says in place of `label`. */
  spokenLabel?: string;
  icon?: IconName;
};

type SelectorProps<Value> = {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly SelectorOption<Value>[];
  value: Value;
  onChange(value: Value): void;
};

type ItemAppearance = {
  role: 'radio' | 'tab';
  textVariant: 'label' | 'body';
  selectedTextColor: ColorName;
  style: StyleProp<ViewStyle>;
  /** The shape drawn behind the selected item. It may be smaller than the touch target. */
  indicatorStyle: StyleProp<ViewStyle>;
  onItemLayout?(index: number, layout: LayoutRectangle): void;
};

function SelectorItems<Value>(props: SelectorProps<Value> & ItemAppearance) {
  const { options, onChange, role, textVariant, onItemLayout } = props;
  const styles = useStyles();
  return options.map((option, index) => {
    const isSelected = option.value === props.value;
    const color = isSelected ? props.selectedTextColor : 'textSecondary';
    return (
      <Touchable
        key={option.label}
        role={role}
        label={option.spokenLabel ?? option.label}
        onLayout={onItemLayout && (({ nativeEvent }) => onItemLayout(index, nativeEvent.layout))}
        {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
        onPress={() => {
          playSelectionHaptic();
          onChange(option.value);
        }}
        style={[styles.item, props.style]}
      >
        {isSelected && <View style={[styles.indicator, props.indicatorStyle]} />}
        {option.icon && <Icon name={option.icon} size={14} color={color} />}
        <AppText
          variant={isSelected ? `${textVariant}Strong` : textVariant}
          color={color}
          align="center"
          maxFontSizeMultiplier={role === 'tab' ? TAB_MAX_FONT_SCALE : MAX_FONT_SCALE}
          style={styles.itemText}
        >
          {option.label}
        </AppText>
      </Touchable>
    );
  });
}

/** Two to four short choices on a filled track. */
export function SegmentedControl<Value>(props: SelectorProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.segmentTrack}>
      <SelectorItems
        {...props}
        role="radio"
        textVariant="label"
        selectedTextColor="onAccent"
        style={styles.segment}
        indicatorStyle={styles.segmentIndicator}
      />
    </View>
  );
}

type PillSelectorProps<Value> = SelectorProps<Value> & {
  /** The space before the first pill and after the last. */
  inset?: number;
};

/** Centred pills. When they do not fit they scroll, to centre the selection. Give it the full width of its panel. */
export function PillSelector<Value>({ inset = SPACING.small, ...props }: PillSelectorProps<Value>) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const { width, onLayout } = useMeasuredWidth();
  const isMotionReduced = useReducedMotion();
  const [pillCenters, setPillCenters] = useState<Partial<Record<number, number>>>({});
  const selectedCenter = pillCenters[props.options.findIndex((option) => option.value === props.value)];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    const x = Math.max(0, inset + selectedCenter - width / 2);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [inset, selectedCenter, width, isMotionReduced]);

  function storePillCenter(index: number, layout: LayoutRectangle) {
    setPillCenters((centers) => ({ ...centers, [index]: layout.x + layout.width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      onLayout={onLayout}
      showsHorizontalScrollIndicator={false}
      style={styles.pillScroll}
      contentContainerStyle={[styles.pillContent, { paddingHorizontal: inset }]}
    >
      <View role="radiogroup" aria-label={props.label} style={styles.row}>
        <SelectorItems
          {...props}
          role="radio"
          textVariant="label"
          selectedTextColor="onAccent"
          style={styles.pill}
          indicatorStyle={styles.pillIndicator}
          onItemLayout={storePillCenter}
        />
      </View>
    </ScrollView>
  );
}

export function UnderlinedTabs<Value>(props: SelectorProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={props.label} style={[styles.row, styles.tabList]}>
      <SelectorItems
        {...props}
        role="tab"
        textVariant="body"
        selectedTextColor="accentText"
        style={styles.tab}
        indicatorStyle={styles.tabIndicator}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  item: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  itemText: { flexShrink: 1 },
  indicator: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.accentFill },
  segmentTrack: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADII.input + 1,
    backgroundColor: colors.surfaceInset,
  },
  segment: { flexGrow: 1, paddingHorizontal: 6 },
  segmentIndicator: { top: 0, bottom: 0, borderRadius: RADII.input - 2 },
  pillScroll: { flexGrow: 0 },
  pillContent: { flexGrow: 1, justifyContent: 'center' },
  pill: { paddingHorizontal: 12, paddingVertical: 8 },
  pillIndicator: { top: 4, bottom: 4, borderRadius: RADII.pill },
  tabList: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  tab: { flex: 1, marginBottom: -1 },
  tabIndicator: { bottom: 0, height: 2 },
}));
