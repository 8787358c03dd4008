import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { NumberField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/form-screen';
import { ThemedText } from '@/components/ui/themed-text';
import { Card } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useReadings } from '@/features/weather/application/use-weather';
import {
  useClearManualWeather,
  useSaveManualWeather,
} from '@/features/weather/application/use-weather-mutations';
import { useCatalog } from '@/localization/messages-context';
import { SPACING } from '@/theme/metrics';

import { findWindPreset, WIND_PRESETS } from '../domain/wind-presets';
import { useManualWeatherForm } from './use-manual-weather-form';
import { VerdictPreview } from './verdict-preview';

const WIND_STEP = 5;

export function ManualWeatherScreen() {
  const { common, manualWeather: text, weather: weatherText } = useCatalog();
  const saveManualWeather = useSaveManualWeather();
  const clearManualWeather = useClearManualWeather();
  const [hadManualReading] = useState(useReadings().manual !== null);

  const { form, schema, temperature, wind } = useManualWeatherForm();
  const { control } = form;
  const values = useWatch({ control });
  const windKmh = wind.schema.safeParse(values.windKmh).data;

  const deletion = {
    label: text.clear,
    confirmation: {
      title: text.clearTitle,
      message: text.clearBody,
      confirmLabel: text.clearConfirm,
    },
    onDelete: () => clearManualWeather.mutateAsync(),
  };

  return (
    <FormScreen
      title={text.title}
      form={form}
      onSave={saveManualWeather.mutateAsync}
      submitLabel={text.submit}
      deletion={hadManualReading ? deletion : undefined}
    >
      <RowGroup>
        <NumberField
          control={control}
          name="tempC"
          label={text.temperature}
          hint={text.tapToType}
          rule={temperature.rule}
        />
        <NumberField
          control={control}
          name="overnightLowC"
          label={text.overnightLow}
          rule={temperature.rule}
        />
      </RowGroup>
      <RowGroup>
        <View>
          <NumberField
            control={control}
            name="windKmh"
            label={text.wind}
            hint={wind.rule.unit}
            rule={wind.rule}
            step={WIND_STEP}
          />
          <View style={styles.presets}>
            <SegmentedControl
              label={text.windPresetsLabel}
              options={WIND_PRESETS.map((preset) => ({
                value: preset,
                label: text.windPresets[preset.name],
              }))}
              value={windKmh === undefined ? null : findWindPreset(windKmh)}
              onChange={(preset) =>
                form.setValue('windKmh', wind.formatWholeInput(preset.windKmh), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          </View>
        </View>
      </RowGroup>
      <Card style={styles.sky}>
        <ThemedText variant="bodyStrong">{text.raining}</ThemedText>
        <Controller
          control={control}
          name="raining"
          render={({ field: { value, onChange } }) => (
            <SegmentedControl
              value={value}
              onChange={onChange}
              label={text.raining}
              options={[
                { value: false, label: common.no },
                { value: true, label: common.yes, icon: 'rain' },
              ]}
            />
          )}
        />
        <ThemedText variant="bodyStrong">{text.sun}</ThemedText>
        <Controller
          control={control}
          name="sun"
          render={({ field: { value, onChange } }) => (
            <SegmentedControl
              value={value}
              onChange={onChange}
              label={text.sun}
              options={[
                { value: 'none', label: weatherText.sunLevels.none, icon: 'cloud' },
                { value: 'some', label: weatherText.sunLevels.some, icon: 'partlyCloudy' },
                { value: 'bright', label: weatherText.sunLevels.bright, icon: 'sun' },
              ]}
            />
          )}
        />
      </Card>
      <VerdictPreview weather={schema.safeParse(values).data} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  presets: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  sky: { gap: SPACING.sm },
});
