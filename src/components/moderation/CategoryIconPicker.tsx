import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';

export const CATEGORY_ICONS = [
  'pricetag-outline',
  'camera-outline',
  'headset-outline',
  'tv-outline',
  'watch-outline',
  'glasses-outline',
  'diamond-outline',
  'barbell-outline',
  'bonfire-outline',
  'construct-outline',
  'restaurant-outline',
  'paw-outline',
  'school-outline',
  'brush-outline',
  'film-outline',
  'car-outline',
  'briefcase-outline',
  'gift-outline',
] as const satisfies IconName[];

interface CategoryIconPickerProps {
  /** The category's saved icon, which stays on offer even if `CATEGORY_ICONS` lacks it. */
  savedIcon: IconName;
  value: string;
  onChange: (icon: IconName) => void;
}

export function CategoryIconPicker({ savedIcon, value, onChange }: CategoryIconPickerProps) {
  const { t } = useTranslation();
  const icons = [...new Set([savedIcon, ...CATEGORY_ICONS])].slice(0, CATEGORY_ICONS.length);

  function getIconLabel(icon: IconName): string {
    const listedIcon = CATEGORY_ICONS.find((name) => name === icon);
    return t(
      listedIcon ? `moderation.categories.icons.${listedIcon}` : 'moderation.categories.savedIcon',
    );
  }

  return (
    <Field label={t('moderation.categories.icon')}>
      <View role="radiogroup" className="-m-0.5 flex-row flex-wrap">
        {icons.map((icon) => (
          <Pressable
            key={icon}
            role="radio"
            aria-label={getIconLabel(icon)}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            // `w-1/6` compiles to 16.67% on a phone, where the sixth icon would wrap.
            className="w-[16.66%] p-0.5 active:opacity-70"
          >
            <View
              className={`h-11 items-center justify-center rounded-control border-2 ${icon === value ? 'border-accent bg-accent-tint' : 'border-transparent bg-fill'}`}
            >
              <Icon name={icon} size={21} color={icon === value ? 'accent' : 'text'} />
            </View>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
