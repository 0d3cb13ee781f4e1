import { useListCitiesQuery } from '@/api/catalog';

export function useCities() {
  const query = useListCitiesQuery();
  const cities = query.data?.results ?? [];
  const getCity = (cityCode: number | null | undefined) =>
    cities.find(({ code }) => code === cityCode);
  const getCityName = (cityCode: number | null | undefined) => getCity(cityCode)?.name ?? '';

  return {
    query,
    cities,
    getCity,
    getCityName,
    /** `Kadıköy, İstanbul`, or the city alone if `district` is null. */
    formatLocation: (cityCode: number | null | undefined, district?: string | null) =>
      [district, getCityName(cityCode)].filter(Boolean).join(', '),
  };
}
