import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useCategories } from '@/hooks/useCategories';

/** How much of the previous tab stays visible when the strip scrolls to the selected one. */
const SCROLL_MARGIN = 64;

interface CategoryStripProps {
  /** `null` selects all categories. */
  value: string | null;
  onChange: (categoryId: string | null) => void;
}

/** Underlined category tabs, for the `strip` of `GradientHeader`. */
export function CategoryStrip({ value, onChange }: CategoryStripProps) {
  const { t } = useTranslation();
  const { activeCategories } = useCategories();
  const scrollRef = useRef<ScrollView>(null);
  const offsetById = useRef(new Map<string | null, number>());

  useEffect(() => {
    const offset = offsetById.current.get(value) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(offset - SCROLL_MARGIN, 0) });
  }, [value]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-1.5"
    >
      {[{ id: null, name: t('common.all') }, ...activeCategories].map(({ id, name }) => {
        const isSelected = id === value;
        return (
          <Pressable
            key={id}
            role="tab"
            aria-selected={isSelected}
            onLayout={({ nativeEvent }) => offsetById.current.set(id, nativeEvent.layout.x)}
            onPress={() => onChange(id)}
            className="gap-1.5 px-2.5 pb-3 pt-3.5 active:opacity-70"
          >
            <Text
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'onPrimary' : 'onGradientMuted'}
            >
              {name}
            </Text>
            <View
              className={`h-0.5 rounded-full ${isSelected ? 'bg-on-primary' : 'bg-transparent'}`}
            />
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
