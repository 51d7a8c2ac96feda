import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { Platform, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { FigureText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable, type TouchableProps } from '../components/common/Touchable';
import { useScenarioCreation } from '../hooks/useScenarioCreation';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import { commonText } from '../locales/en/common';
import { createThemedStyles, useTheme } from '../styles/theme';
import { RADII, SPACING } from '../styles/tokens';
import { playImpactHaptic, playSelectionHaptic } from '../utils/haptics';
import type { TabParamList } from './types';

const TAB_ICONS = {
  Scenarios: 'layers',
  Compare: 'git-compare',
  Learn: 'book',
  Settings: 'settings',
} as const;
const PRESSED_SCALE = 0.88;
/** iOS has no trait for `tab` or `tablist`. VoiceOver announces the children of a `tabbar` as tabs. */
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : undefined;

function SpringTouchable({ children, ...touchableProps }: TouchableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ alignItems: 'center', transform: [{ scale: scale.get() }] }));
  return (
    <Touchable
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE))}
      onPressOut={() => scale.set(withSpring(1))}
      {...touchableProps}
    >
      <Animated.View style={scaleStyle}>{children}</Animated.View>
    </Touchable>
  );
}

function CreateButton() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { createScenario } = useScenarioCreation();
  return (
    <SpringTouchable
      label={commonText.createScenario}
      onPress={() => {
        playImpactHaptic();
        createScenario();
      }}
    >
      <LinearGradient
        colors={[colors.accentGradientStart, colors.accentGradientEnd]}
        style={styles.createButton}
      >
        <Icon name="add" size={32} color="thumb" />
      </LinearGradient>
    </SpringTouchable>
  );
}

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const { height, bottomMargin } = useTabBarLayout();

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabParamList;
    const isSelected = index === state.index;
    const color = isSelected ? 'accentText' : 'textSecondary';

    function selectTab() {
      playSelectionHaptic();
      const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!event.defaultPrevented) navigation.navigate(name);
    }

    return (
      <SpringTouchable
        key={route.key}
        role="tab"
        label={commonText.tabs[name]}
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}
      >
        <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={24} color={color} />
        <FigureText variant="caption" color={color} maxFontSizeMultiplier={1.2} style={styles.tabLabel}>
          {commonText.tabs[name]}
        </FigureText>
      </SpringTouchable>
    );
  });

  return (
    <View style={[styles.overlay, { bottom: bottomMargin }]}>
      <View accessibilityRole={BAR_ROLE} collapsable={false} style={[styles.bar, { height }]}>
        <View role="tablist" style={styles.tabGroup}>
          {tabs.slice(0, 2)}
        </View>
        <CreateButton />
        <View role="tablist" style={styles.tabGroup}>
          {tabs.slice(2)}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme, shadows }) => ({
  overlay: { position: 'absolute', left: SPACING.gutter, right: SPACING.gutter, alignItems: 'center' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: 6,
    borderRadius: RADII.listCard,
    borderWidth: 1,
    // A shadow does not separate the bar from dark cards.
    borderColor: scheme === 'dark' ? colors.border : colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tabGroup: { flex: 1, flexDirection: 'row', alignSelf: 'stretch' },
  tab: { flex: 1, justifyContent: 'center' },
  tabLabel: { fontSize: 11, marginTop: 2 },
  createButton: {
    width: 56,
    height: 56,
    marginHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
}));
