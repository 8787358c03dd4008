import { lightFormat } from 'date-fns/lightFormat';

import type { DateTimePickerProps, Services } from '@/services/services';
import { RADIUS, SPACING, TOUCH_SIZE } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';
import { useColors } from '@/theme/use-colors';

/** A transparent native input over a capsule that looks like the Android control. */
function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, accessibilityLabel, value, valueText, maximumDate, onChange } = props;
  const colors = useColors();
  const date = lightFormat(value, 'yyyy-MM-dd');
  const time = lightFormat(value, 'HH:mm');
  return (
    <div
      style={{
        ...TEXT_STYLES.labelStrong,
        position: 'relative',
        lineHeight: `${TOUCH_SIZE.minimum}px`,
        padding: `0 ${SPACING.lg}px`,
        borderRadius: RADIUS.capsule,
        color: colors.text,
        background: colors.tonal,
      }}
    >
      {valueText}
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={mode === 'date' ? date : time}
        max={maximumDate && lightFormat(maximumDate, 'yyyy-MM-dd')}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => {
          if (target.value === '') return;
          onChange(
            new Date(mode === 'date' ? `${target.value}T${time}` : `${date}T${target.value}`),
          );
        }}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          boxSizing: 'border-box',
          opacity: 0,
        }}
      />
    </div>
  );
}

/** `Alert`, the share sheet and the native picker do nothing in a browser. */
export const BROWSER_DIALOGS: Pick<Services, 'showConfirmation' | 'shareText' | 'DateTimePicker'> =
  {
    showConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
    shareText: async (text) => window.alert(text),
    DateTimePicker: BrowserDateTimePicker,
  };
