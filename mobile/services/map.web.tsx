/** expo-maps has no web version. */
export const PlaceMap = (): null => null;
