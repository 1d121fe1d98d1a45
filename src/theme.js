export const palette = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  line: '#E5E7EB',
  wash: '#F3F4F6',
  outline: '#6B7280',
  ink: '#273033',
  muted: '#4B5563',
  onFill: '#FFFFFF',
  green: '#15803D',
  greenTint: '#DCFCE7',
  orange: '#C2410C',
  orangeTint: '#FFEDD5',
  red: '#B91C1C',
  redTint: '#FEE2E2',
  scrim: 'rgba(39, 48, 51, 0.55)',
  clear: 'transparent',
};

/** A text colour with the tint that it stays readable on. */
export const tones = {
  plain: { ink: palette.muted, tint: palette.wash },
  good: { ink: palette.green, tint: palette.greenTint },
  warning: { ink: palette.orange, tint: palette.orangeTint },
  danger: { ink: palette.red, tint: palette.redTint },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { tag: 6, control: 12, card: 16, sheet: 24, pill: 24 };

export const size = { target: 48, control: 56, icon: 22, tabBar: 64, column: 640 };

export const textStyles = {
  body: { fontSize: 16, color: palette.ink },
  strong: { fontSize: 16, fontWeight: '600', color: palette.ink },
  label: { fontSize: 14, fontWeight: '600', color: palette.ink },
  note: { fontSize: 14, color: palette.muted },
  small: { fontSize: 12, color: palette.muted },
  title: { fontSize: 18, fontWeight: '700', color: palette.ink },
  figure: { fontSize: 28, fontWeight: '700', color: palette.ink, fontVariant: ['tabular-nums'] },
};

/** Text in a drawing does not inherit the system font. */
export const drawingFont = 'sans-serif';

export const cardStyle = {
  padding: space.lg,
  borderRadius: radius.card,
  borderWidth: 1,
  borderColor: palette.line,
  backgroundColor: palette.card,
};

export const inputStyle = {
  minHeight: size.control,
  paddingHorizontal: space.md,
  borderRadius: radius.control,
  borderWidth: 1,
  borderColor: palette.outline,
  backgroundColor: palette.card,
};

/** Content runs the width of a phone, and is a centred column on anything wider. */
export const columnStyle = {
  width: '100%',
  maxWidth: size.column,
  alignSelf: 'center',
  paddingHorizontal: space.lg,
};

/** Laid over react-native-paper's light theme. */
export const paperLook = {
  roundness: 4,
  colors: {
    primary: palette.green,
    onPrimary: palette.onFill,
    primaryContainer: palette.greenTint,
    onPrimaryContainer: palette.green,
    secondary: palette.muted,
    secondaryContainer: palette.greenTint,
    onSecondaryContainer: palette.green,
    tertiary: palette.orange,
    tertiaryContainer: palette.orangeTint,
    error: palette.red,
    errorContainer: palette.redTint,
    background: palette.page,
    onBackground: palette.ink,
    surface: palette.card,
    onSurface: palette.ink,
    surfaceVariant: palette.line,
    onSurfaceVariant: palette.muted,
    outline: palette.outline,
    outlineVariant: palette.line,
    inverseSurface: palette.ink,
    inverseOnSurface: palette.onFill,
    inversePrimary: palette.greenTint,
    backdrop: palette.scrim,
    elevation: {
      level0: palette.clear,
      level1: palette.card,
      level2: palette.card,
      level3: palette.card,
      level4: palette.card,
      level5: palette.card,
    },
  },
};
