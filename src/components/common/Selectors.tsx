import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { type ColorName, RADII, SPACING } from '../../styles/tokens';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type SelectorOption<Value> = { value: Value; label: string; icon?: IconName };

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
  selectedStyle: StyleProp<ViewStyle>;
};

function SelectorItems<Value>(props: SelectorProps<Value> & ItemAppearance) {
  const { options, onChange, role, textVariant } = props;
  const styles = useStyles();
  return options.map((option) => {
    const isSelected = option.value === props.value;
    const color = isSelected ? props.selectedTextColor : 'textSecondary';
    return (
      <Touchable
        key={option.label}
        role={role}
        label={option.label}
        {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
        onPress={() => {
          playSelectionHaptic();
          onChange(option.value);
        }}
        style={[styles.item, props.style, isSelected && props.selectedStyle]}
      >
        {option.icon && <Icon name={option.icon} size={14} color={color} />}
        <AppText
          variant={isSelected ? `${textVariant}Strong` : textVariant}
          color={color}
          align="center"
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
        selectedStyle={styles.filled}
      />
    </View>
  );
}

/** Centred pills that scroll sideways when they do not fit. Give it the full width of its panel. */
export function PillSelector<Value>(props: SelectorProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.pillScroll}
      contentContainerStyle={styles.pillContent}
    >
      <View role="radiogroup" aria-label={props.label} style={styles.row}>
        <SelectorItems
          {...props}
          role="radio"
          textVariant="label"
          selectedTextColor="onAccent"
          style={styles.pill}
          selectedStyle={styles.filled}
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
        selectedStyle={styles.selectedTab}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  item: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  itemText: { flexShrink: 1 },
  filled: { backgroundColor: colors.accentFill },
  segmentTrack: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADII.input + 1,
    backgroundColor: colors.surfaceInset,
  },
  segment: { flexGrow: 1, paddingHorizontal: 6, borderRadius: RADII.input - 2 },
  pillScroll: { flexGrow: 0 },
  pillContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.small },
  pill: { paddingHorizontal: 14, borderRadius: RADII.pill },
  tabList: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  tab: { flex: 1, marginBottom: -1, borderBottomWidth: 2, borderBottomColor: 'transparent' },
  selectedTab: { borderBottomColor: colors.accentFill },
}));
