import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { RatingResponse } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { TraderName } from '@/components/user/TraderName';
import { useLanguage } from '@/hooks/useLanguage';
import type { RootStackParamList } from '@/navigation/types';
import { formatDate } from '@/utils/dates';

import { RatingMenu } from './RatingMenu';
import { ScoreStars } from './ScoreStars';

interface RatingRowProps {
  rating: RatingResponse;
  ratedUserId: string;
}

export function RatingRow({ rating, ratedUserId }: RatingRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { rater } = rating;
  const summary = (
    <View className="min-h-11 flex-row items-center gap-3">
      <Avatar name={rater?.displayName ?? null} />
      <View className="flex-1 gap-0.5">
        {rater ? (
          <TraderName user={rater} />
        ) : (
          <Text weight="semibold" color="muted">
            {t('ratings.hiddenRater')}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center gap-x-2">
          <ScoreStars score={rating.score} />
          <Text variant="caption" color="muted">
            {formatDate(rating.createdAt, language)}
          </Text>
        </View>
      </View>
    </View>
  );

  return (
    <View className="gap-1.5 p-3">
      {rater ? (
        <View className="-mr-2 flex-row items-center">
          <Pressable
            role="button"
            onPress={() => navigation.push('TraderProfile', { userId: rater.id })}
            className="flex-1 active:opacity-70"
          >
            {summary}
          </Pressable>
          {/* The key keeps a recycled list cell from reusing another rating's complaint text. */}
          <RatingMenu
            key={rating.id}
            rating={rating}
            raterId={rater.id}
            ratedUserId={ratedUserId}
          />
        </View>
      ) : (
        summary
      )}
      {rating.comment ? <Text>{rating.comment}</Text> : null}
    </View>
  );
}
