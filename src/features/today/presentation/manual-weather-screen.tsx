import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getFieldProps } from '@/components/form/field-props';
import { FormScreen } from '@/components/form/form-screen';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Stepper } from '@/components/ui/stepper';
import { useReadings } from '@/features/weather/application/use-weather';
import {
  useClearManualWeather,
  useSaveManualWeather,
} from '@/features/weather/application/use-weather-mutations';
import { useMessages } from '@/localization/messages-context';
import { SPACING } from '@/theme/metrics';

import { findWindPreset, WIND_PRESETS } from '../domain/wind-presets';
import { useManualWeatherForm } from './use-manual-weather-form';
import { VerdictPreview } from './verdict-preview';

const WIND_STEP = 5;

export function ManualWeatherScreen() {
  const { common, manualWeather: text, weather: weatherText } = useMessages();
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
      cancelLabel: common.cancel,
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
        <Controller
          control={control}
          name="tempC"
          render={(state) => (
            <Stepper
              {...getFieldProps(state)}
              label={text.temperature}
              hint={text.tapToType}
              rule={temperature.rule}
            />
          )}
        />
        <Controller
          control={control}
          name="overnightLowC"
          render={(state) => (
            <Stepper {...getFieldProps(state)} label={text.overnightLow} rule={temperature.rule} />
          )}
        />
      </RowGroup>
      <RowGroup>
        <Controller
          control={control}
          name="windKmh"
          render={(state) => (
            <>
              <Stepper
                {...getFieldProps(state)}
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
                  onChange={(preset) => state.field.onChange(wind.formatWholeInput(preset.windKmh))}
                />
              </View>
            </>
          )}
        />
      </RowGroup>
      <Card style={styles.sky}>
        <AppText variant="bodyStrong">{text.raining}</AppText>
        <Controller
          control={control}
          name="raining"
          render={(state) => (
            <SegmentedControl
              {...getFieldProps(state)}
              label={text.raining}
              options={[
                { value: false, label: common.no },
                { value: true, label: common.yes, icon: 'rain' },
              ]}
            />
          )}
        />
        <AppText variant="bodyStrong">{text.sun}</AppText>
        <Controller
          control={control}
          name="sun"
          render={(state) => (
            <SegmentedControl
              {...getFieldProps(state)}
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
