export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 14, card: 20, capsule: 999 } as const;

export const TOUCH_SIZE = { minimum: 44, button: 52 } as const;

export const TAB_BAR_HEIGHT = 56;

export const DURATION_MS = { press: 120, stateChange: 200 } as const;
