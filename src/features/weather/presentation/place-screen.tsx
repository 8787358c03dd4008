import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';

import { TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/form-screen';
import { Button } from '@/components/ui/button';
import { IconText } from '@/components/ui/icon-text';
import { ErrorNotice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useSettings } from '@/features/preferences/application/use-settings';
import { useCatalog } from '@/localization/messages-context';
import { useServices } from '@/services/services-context';

import { useSaveLocation, type LocationChange } from '../application/use-weather-mutations';
import { formatCoordinates, type Coordinates } from '../domain/coordinates';
import { parseCoordinates } from '../domain/parse-coordinates';
import { createPlaceFormSchema } from './place-form-schema';

export function PlaceScreen({ startsWithFixedPlace }: Readonly<{ startsWithFixedPlace: boolean }>) {
  const messages = useCatalog();
  const { place } = messages;
  const { locationProvider } = useServices();
  const { locationMode, placeLabel, manualLat, manualLon } = useSettings();
  const saveLocation = useSaveLocation();

  const form = useForm({
    resolver: zodResolver(createPlaceFormSchema(messages)),
    defaultValues: {
      mode: startsWithFixedPlace ? 'manual' : locationMode,
      label: placeLabel ?? '',
      coordinates: manualLat === null ? '' : `${manualLat}, ${manualLon}`,
    },
  });
  const { control } = form;
  const [mode, coordinatesText] = useWatch({ control, name: ['mode', 'coordinates'] });
  const parsed = parseCoordinates(coordinatesText);

  async function savePlace(change: LocationChange) {
    if (change.locationMode === 'gps') await locationProvider.requestPermission();
    await saveLocation.mutateAsync(change);
  }

  function fillCoordinates({ lat, lon }: Coordinates) {
    form.setValue('coordinates', `${lat}, ${lon}`, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen title={place.title} form={form} onSave={savePlace}>
      <SegmentedControl
        label={place.modeLabel}
        options={[
          { value: 'gps', label: place.modes.gps, icon: 'locate' },
          { value: 'manual', label: place.modes.manual, icon: 'pin' },
        ]}
        value={mode}
        onChange={(nextMode) => {
          form.setValue('mode', nextMode, { shouldDirty: true });
          form.clearErrors();
        }}
      />
      {mode === 'gps' ? (
        <IconText icon="info" text={place.gpsExplanation} />
      ) : (
        <>
          <TextField
            control={control}
            name="label"
            label={place.label}
            placeholder={place.labelPlaceholder}
            autoCapitalize="words"
          />
          <TextField
            control={control}
            name="coordinates"
            label={place.coordinates}
            placeholder={place.coordinatesPlaceholder}
            keyboardType="numbers-and-punctuation"
            autoCapitalize="characters"
          />
          {parsed.kind === 'parsed' ? (
            <IconText icon="pin" color="primary" text={formatCoordinates(parsed.coordinates)} />
          ) : (
            <IconText icon="info" text={place.coordinatesHint} />
          )}
          <CurrentPositionButton onLocated={fillCoordinates} />
        </>
      )}
      <IconText icon="lock" text={place.privacyNote} />
    </FormScreen>
  );
}

function CurrentPositionButton(props: Readonly<{ onLocated: (position: Coordinates) => void }>) {
  const { place } = useCatalog();
  const { locationProvider } = useServices();
  const {
    mutate,
    data: result,
    isPending,
  } = useMutation({
    mutationFn: async () => {
      await locationProvider.requestPermission();
      return locationProvider.getPosition({ isUserInitiated: true });
    },
    onSuccess: (position) => {
      if (position.kind === 'located') props.onLocated(position.coordinates);
    },
  });

  return (
    <>
      <Button
        variant="tonal"
        icon="locate"
        label={place.useCurrentPosition}
        isBusy={isPending}
        onPress={mutate}
      />
      {result && result.kind !== 'located' && (
        <ErrorNotice message={place.positionErrors[result.kind]} />
      )}
    </>
  );
}
