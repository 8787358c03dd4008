import { useSettings } from '@/features/preferences/application/use-settings';
import { useMessages } from '@/localization/messages-context';

export function usePlaceLabel(): string {
  const { place } = useMessages();
  const { locationMode, placeLabel } = useSettings();
  return locationMode === 'manual' && placeLabel !== null ? placeLabel : place.currentLocation;
}
