import { useSettings } from '@/features/preferences/application/use-settings';
import { useCatalog } from '@/localization/messages-context';

export function usePlaceLabel(): string {
  const { place } = useCatalog();
  const { locationMode, placeLabel } = useSettings();
  return locationMode === 'manual' && placeLabel !== null ? placeLabel : place.currentLocation;
}
