import { useCallback, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '../../styles/tokens';
import type { EditorStore } from './form/editorStore';
import { SECTION_IDS, type SectionId } from './form/sectionFields';

/** A section becomes the active one when its top is within this distance of the header. */
const ACTIVE_SECTION_MARGIN = 80;

/** Scrolls to sections and fields, and keeps `activeSection` in step with the scroll position. */
export function useEditorScroll(store: EditorStore) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const sectionOffsetsRef = useRef(new Map<SectionId, number>());
  // The last sections cannot reach the top, so a chosen section stays active until the user drags.
  const isSectionPinnedRef = useRef(false);
  const isMotionReduced = useReducedMotion();

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    isSectionPinnedRef.current = false;
    view.measureLayout(contentRef.current, (_, y) =>
      scrollRef.current?.scrollTo({ y: y - SPACING.gutter, animated: false }),
    );
  }, []);

  const scrollToSection = useCallback(
    (id: SectionId) => {
      isSectionPinnedRef.current = true;
      store.setState({ activeSection: id });
      const y = (sectionOffsetsRef.current.get(id) ?? 0) - SPACING.gap;
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    },
    [store, isMotionReduced],
  );

  const setSectionOffset = useCallback(
    (id: SectionId, offset: number) => {
      const isFirstLayout = !sectionOffsetsRef.current.has(id);
      sectionOffsetsRef.current.set(id, offset);
      // The sections mount after the header, so a section can be chosen before it has an offset.
      const isChosen = isSectionPinnedRef.current && store.getState().activeSection === id;
      if (isFirstLayout && isChosen) scrollToSection(id);
    },
    [store, scrollToSection],
  );

  function updateActiveSection({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (isSectionPinnedRef.current) return;
    const limit = nativeEvent.contentOffset.y + ACTIVE_SECTION_MARGIN;
    const activeSection = SECTION_IDS.findLast(
      (id) => (sectionOffsetsRef.current.get(id) ?? Infinity) <= limit,
    );
    if (activeSection && activeSection !== store.getState().activeSection) store.setState({ activeSection });
  }

  function unpinSection() {
    isSectionPinnedRef.current = false;
  }

  return {
    scrollRef,
    contentRef,
    scrollToView,
    setSectionOffset,
    scrollToSection,
    updateActiveSection,
    unpinSection,
  };
}
