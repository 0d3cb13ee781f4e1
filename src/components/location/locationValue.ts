export interface LocationValue {
  cityCode: number | null;
  district: string | null;
}

/** Returns `location` with `cityCode`. The district is cleared unless the city is unchanged. */
export function changeCity(location: LocationValue, cityCode: number | null): LocationValue {
  return { cityCode, district: cityCode === location.cityCode ? location.district : null };
}
