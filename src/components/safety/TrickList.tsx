import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { DividedList } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Notice } from '@/components/ui/Notice';
import { RowLabel } from '@/components/ui/RowLabel';
import { Text } from '@/components/ui/Text';

const TRICKS = [
  { name: 'deposit', icon: 'cash-outline' },
  { name: 'paymentRequest', icon: 'phone-portrait-outline' },
  { name: 'fakeReceipt', icon: 'receipt-outline' },
  { name: 'fakeLink', icon: 'link-outline' },
  { name: 'shipFirst', icon: 'cube-outline' },
  { name: 'codeTheft', icon: 'keypad-outline' },
] as const;

/** Each common trick expands to the message that it starts with, and what to do. */
export function TrickList() {
  return (
    <DividedList>
      {TRICKS.map((trick, index) => (
        <TrickRow key={trick.name} {...trick} isInitiallyExpanded={index === 0} />
      ))}
    </DividedList>
  );
}

type TrickRowProps = (typeof TRICKS)[number] & { isInitiallyExpanded: boolean };

function TrickRow({ name, icon, isInitiallyExpanded }: TrickRowProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const title = t(`safety.guide.tricks.${name}.title`);
  return (
    <View>
      <Pressable
        role="button"
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 px-3.5 py-2.5 active:opacity-60"
      >
        <IconCircle icon={icon} tone="warning" />
        <RowLabel label={title} weight="semibold" />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
      </Pressable>
      {isExpanded && (
        <View className="gap-2 px-3.5 pb-3.5">
          <View className="mr-8 self-start rounded-card rounded-bl bg-fill px-3 py-2">
            <Text>{t(`safety.guide.tricks.${name}.quote`)}</Text>
          </View>
          <Notice
            tone="success"
            icon="shield-checkmark"
            message={t(`safety.guide.tricks.${name}.advice`)}
          />
        </View>
      )}
    </View>
  );
}
