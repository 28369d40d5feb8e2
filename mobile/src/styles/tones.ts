/** The colours that text and icons may take. Classes are spelt out so that Tailwind finds them. */
export const TEXT_CLASS = {
  text: 'text-text',
  muted: 'text-muted',
  accent: 'text-accent',
  good: 'text-good',
  warning: 'text-warning',
  bad: 'text-bad',
  info: 'text-info',
  brand: 'text-brand',
  'on-brand': 'text-on-brand',
  'on-brand-muted': 'text-on-brand-muted',
  'on-brand-warning': 'text-on-brand-warning',
} as const;
export type Tone = keyof typeof TEXT_CLASS;

/** The pale ground of a badge or banner in each status tone. */
export const TINT_CLASS = {
  muted: 'bg-muted/10',
  accent: 'bg-accent/10',
  good: 'bg-good/10',
  warning: 'bg-warning/10',
  bad: 'bg-bad/10',
  info: 'bg-info/10',
} as const;
export type StatusTone = keyof typeof TINT_CLASS;

export type ColorName =
  Tone | 'background' | 'surface' | 'line' | 'sheet' | 'sheet-card' | 'on-brand-track';
