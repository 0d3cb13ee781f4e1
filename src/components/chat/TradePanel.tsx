import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { MatchResponse } from '@/api/generated';
import { PriceHeadline } from '@/components/price/PriceHeadline';
import { PricePanel } from '@/components/price/PricePanel';
import { Icon } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { StepProgress } from '@/components/ui/StepProgress';
import { shadows } from '@/constants/shadows';
import { useIsOnline } from '@/hooks/useIsOnline';
import { joinClassNames } from '@/utils/classNames';
import { joinDetails } from '@/utils/text';

import type { ChatSheetName } from './ChatSheets';
import { LockedPanel } from './LockedPanel';

const STEPS = ['prices', 'agreed', 'meeting', 'done'] as const;

function getCurrentStep({ state, meeting }: MatchResponse): (typeof STEPS)[number] {
  if (state === 'locked') {
    return meeting ? 'meeting' : 'agreed';
  }
  return state === 'completed' ? 'done' : 'prices';
}

interface TradePanelProps {
  match: MatchResponse;
  onOpenSheet: (name: ChatSheetName) => void;
}

/** The state of the trade, under the chat's header. It collapses to one line, also for the keyboard. */
export function TradePanel(props: TradePanelProps) {
  const isOnline = useIsOnline();
  return (
    <View
      className={joinClassNames(
        // The list scrolls behind the rounded corners.
        'z-10 -mb-6 rounded-b-header border-b border-border bg-card px-4 pb-3',
        isOnline ? 'pt-1' : 'pt-3',
      )}
      style={shadows.floating}
    >
      <TradePanelContent {...props} />
    </View>
  );
}

function TradePanelContent({ match, onOpenSheet }: TradePanelProps) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isCollapsed, setIsCollapsed] = useState(false);

  function expandPanel() {
    Keyboard.dismiss();
    setIsCollapsed(false);
  }

  if (match.cancelReason !== null) {
    return (
      <IconText icon="close-circle" variant="secondary" weight="semibold" color="accent">
        {joinDetails(
          t('chat.cancellation.cancelled'),
          t(`chat.cancellation.reasons.${match.cancelReason}`),
        )}
      </IconText>
    );
  }
  if (isCollapsed || isKeyboardVisible) {
    return (
      <Pressable
        role="button"
        accessibilityHint={t('prices.showPanel')}
        onPress={expandPanel}
        className="-mb-2 min-h-11 flex-row items-center justify-between gap-2 active:opacity-70"
      >
        <PriceHeadline match={match} />
        <Icon name="chevron-down" size={18} color="muted" />
      </Pressable>
    );
  }
  return (
    <View className="gap-2.5">
      <View>
        <StepProgress
          labels={STEPS.map((step) => t(`chat.steps.${step}`))}
          currentIndex={STEPS.indexOf(getCurrentStep(match))}
        />
        <Pressable
          role="button"
          aria-label={t('prices.hidePanel')}
          onPress={() => setIsCollapsed(true)}
          className="absolute -right-3 -top-1.5 size-11 items-center justify-center active:opacity-60"
        >
          <Icon name="chevron-up" size={16} color="muted" />
        </Pressable>
      </View>
      {match.state === 'negotiating' ? (
        <PricePanel
          match={match}
          onEditPrice={() => onOpenSheet('price')}
          onAgree={() => onOpenSheet('agreement')}
        />
      ) : (
        <LockedPanel match={match} onShowSummary={() => onOpenSheet('summary')} />
      )}
    </View>
  );
}
