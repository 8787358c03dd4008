import { SymbolView, type SymbolViewProps } from 'expo-symbols';
import { Platform, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorRole } from '@/theme/colors';
import { useColors } from '@/theme/use-colors';

type SymbolNames = Required<Exclude<SymbolViewProps['name'], string>>;

/** [SF Symbol, Material Symbol] */
const SYMBOLS = {
  add: ['plus', 'add'],
  bell: ['bell', 'notifications'],
  bellOff: ['bell.slash', 'notifications_off'],
  calendar: ['calendar', 'calendar_month'],
  check: ['checkmark', 'check'],
  chevronLeft: ['chevron.left', 'chevron_left'],
  chevronRight: ['chevron.right', 'chevron_right'],
  clock: ['clock', 'schedule'],
  close: ['xmark', 'close'],
  cloud: ['cloud', 'cloud'],
  cold: ['snowflake', 'ac_unit'],
  copy: ['plus.square.on.square', 'content_copy'],
  delete: ['trash', 'delete'],
  edit: ['pencil', 'edit'],
  error: ['exclamationmark.circle', 'error'],
  hand: ['hand.raised', 'back_hand'],
  hidden: ['eye.slash', 'visibility_off'],
  info: ['info.circle', 'info'],
  locate: ['location', 'my_location'],
  lock: ['lock', 'lock'],
  log: ['square.and.pencil', 'edit_note'],
  moon: ['moon', 'bedtime'],
  offline: ['wifi.slash', 'wifi_off'],
  partlyCloudy: ['cloud.sun', 'partly_cloudy_day'],
  pin: ['mappin.and.ellipse', 'location_on'],
  rain: ['cloud.rain', 'rainy'],
  refresh: ['arrow.clockwise', 'refresh'],
  remove: ['minus', 'remove'],
  settings: ['gearshape', 'settings'],
  share: ['square.and.arrow.up', 'share'],
  stale: ['icloud.slash', 'cloud_off'],
  star: ['star', 'star'],
  sun: ['sun.max', 'light_mode'],
  swap: ['arrow.triangle.2.circlepath', 'sync'],
  thermometer: ['thermometer.medium', 'device_thermostat'],
  trendDown: ['chart.line.downtrend.xyaxis', 'trending_down'],
  trendUp: ['chart.line.uptrend.xyaxis', 'trending_up'],
  warm: ['flame', 'local_fire_department'],
  warning: ['exclamationmark.triangle', 'warning'],
  wind: ['wind', 'air'],
} as const satisfies Record<string, readonly [SymbolNames['ios'], SymbolNames['android']]>;

/** Outlines on a 24 × 24 grid for subjects that neither symbol set has. */
const OUTLINES = {
  horseshoe:
    'M4.5 20.5 L6 17.5 C1.5 11 5 3 12 3 C19 3 22.5 11 18 17.5 L19.5 20.5 L15.5 21.2 L13.8 17 C18 13 16.5 7 12 7 C7.5 7 6 13 10.2 17 L8.5 21.2 Z',
  rug: 'M6.5 5 C8.5 7.5 10.5 8.7 13 8.4 C15 8.2 16 7.3 18 7.7 C21.5 8.4 22.5 12.5 21.7 18 C16 19.3 10 19.4 4.3 18.4 C2.5 16.5 2 14 2 11.5 C4 10 5.5 7.7 6.5 5 Z',
} as const;

export type IconName = keyof typeof SYMBOLS | keyof typeof OUTLINES;

type IconProps = Readonly<{ name: IconName; size?: number; color?: ColorRole }>;

function isOutlineName(name: IconName): name is keyof typeof OUTLINES {
  return name in OUTLINES;
}

/** Always decorative: the text beside it, or its control, carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const tintColor = useColors()[color];
  const { fontScale } = useWindowDimensions();

  if (isOutlineName(name)) {
    return (
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={OUTLINES[name]}
            fill="none"
            stroke={tintColor}
            strokeWidth={1.8}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    );
  }

  const [ios, material] = SYMBOLS[name];
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android: material, web: material }}
        // Android draws the symbol as text, which the system text size would scale out of its box.
        size={Platform.OS === 'android' ? size / fontScale : size}
        style={{ width: size, height: size }}
        tintColor={tintColor}
      />
    </View>
  );
}
