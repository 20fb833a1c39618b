import type { ColorName } from '../../theme';

export const TONE_COLORS = {
  neutral: { foreground: 'textSecondary', background: 'surfaceInset' },
  brand: { foreground: 'brandText', background: 'brandSubtle' },
  success: { foreground: 'success', background: 'successSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
