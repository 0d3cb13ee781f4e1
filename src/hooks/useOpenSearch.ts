import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { SearchFilters } from '@/api/feed';
import type { RootStackParamList } from '@/navigation/types';
import { searchOpened } from '@/store/homeFiltersSlice';
import { useAppDispatch } from '@/store/hooks';

/** Returns a function that opens Home with exactly the given filters, across all value ranges. */
export function useOpenSearch() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  return (filters: SearchFilters) => {
    dispatch(searchOpened(filters));
    navigation.popTo('Tabs', { screen: 'Home' });
  };
}
