import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { useReportWriteFailure } from '@/components/form/use-report-write-failure';
import { ThemedText } from '@/components/ui/themed-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/segmented-control';
import {
  useRegionalPreferences,
  useUpdateSettings,
} from '@/features/preferences/application/use-settings';
import type { RegionalPreferences } from '@/features/preferences/domain/regional-preferences';
import { TEMPERATURE_UNITS, WIND_UNITS } from '@/features/preferences/domain/units';
import { useCatalog } from '@/localization/messages-context';
import { useIsNarrow } from '@/theme/use-is-narrow';

export function RegionalPreferencesCard() {
  const { settings: text } = useCatalog();
  const preferences = useRegionalPreferences();
  const updateSettings = useUpdateSettings();
  const reportWriteFailure = useReportWriteFailure();

  function savePreference(change: Partial<RegionalPreferences>) {
    updateSettings.mutate(change, { onError: reportWriteFailure });
  }

  return (
    <Card>
      <PreferenceRow
        label={text.temperature}
        options={[
          { value: 'celsius', label: TEMPERATURE_UNITS.celsius.symbol },
          { value: 'fahrenheit', label: TEMPERATURE_UNITS.fahrenheit.symbol },
        ]}
        value={preferences.tempUnit}
        onChange={(tempUnit) => savePreference({ tempUnit })}
      />
      <PreferenceRow
        label={text.wind}
        options={[
          { value: 'kmh', label: WIND_UNITS.kmh.symbol },
          { value: 'mph', label: WIND_UNITS.mph.symbol },
        ]}
        value={preferences.windUnit}
        onChange={(windUnit) => savePreference({ windUnit })}
      />
      <PreferenceRow
        label={text.wording}
        options={[
          { value: 'british', label: text.wordings.british },
          { value: 'north_american', label: text.wordings.north_american },
        ]}
        value={preferences.wording}
        onChange={(wording) => savePreference({ wording })}
      />
    </Card>
  );
}

function PreferenceRow<Value extends string>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
) {
  const isNarrow = useIsNarrow();
  return (
    <Column gap="xs" style={!isNarrow && styles.inline}>
      <ThemedText variant="bodyStrong">{props.label}</ThemedText>
      <Column style={!isNarrow && styles.control}>
        <SegmentedControl {...props} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  control: { width: '56%' },
});
