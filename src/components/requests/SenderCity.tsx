import type { TradeRequestResponse } from '@/api/generated';
import { IconText } from '@/components/ui/IconText';
import { useCities } from '@/hooks/useCities';
import { useCurrentUser } from '@/hooks/useCurrentUser';

/** The sender's city, only if it differs from the viewer's: a trade ends in a meeting. */
export function SenderCity({ request: { fromCityCode } }: { request: TradeRequestResponse }) {
  const ownCityCode = useCurrentUser()?.cityCode;
  const city = useCities().getCity(fromCityCode);
  if (!city || city.code === ownCityCode) {
    return null;
  }
  return (
    <IconText icon="location-outline" color="warning" weight="medium">
      {city.name}
    </IconText>
  );
}
