import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const COLORS = {
  heading: 'text-heading',
  body: 'text-body',
  muted: 'text-muted',
  accent: 'text-accent',
  'on-accent': 'text-on-accent',
  warning: 'text-warning',
  info: 'text-info',
  success: 'text-success',
  danger: 'text-danger',
  white: 'text-white',
  page: 'text-page',
};
export type TextTone = keyof typeof COLORS;

const WEIGHTS = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};
type Weight = keyof typeof WEIGHTS;

const VARIANTS = {
  display: ['text-[30px] leading-[36px]', 'extrabold', 'heading'],
  title: ['text-[24px] leading-[30px]', 'extrabold', 'heading'],
  heading: ['text-[17px] leading-[23px]', 'bold', 'heading'],
  strong: ['text-[15px] leading-[21px]', 'semibold', 'heading'],
  body: ['text-[15px] leading-[22px]', 'regular', 'body'],
  label: ['text-[13px] leading-[18px]', 'semibold', 'heading'],
  caption: ['text-[13px] leading-[18px]', 'regular', 'muted'],
  small: ['text-[12px] leading-[16px]', 'medium', 'muted'],
  eyebrow: ['text-[12px] leading-[16px] uppercase tracking-[1px]', 'bold', 'accent'],
} satisfies Record<string, [string, Weight, TextTone]>;

/** Titles start large, so they grow less, as the system's own do. Otherwise one word would not fit a line. */
const MOST_TITLE_GROWTH = 1.4;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  weight?: Weight;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

/** Set the colour and weight with `tone` and `weight`; `className` is for layout. */
export function Text({
  variant = 'body',
  tone,
  weight,
  level,
  className = '',
  ...props
}: TextProps): ReactElement {
  const [size, usualWeight, usualTone] = VARIANTS[variant];
  return (
    <NativeText
      className={`${size} ${WEIGHTS[weight ?? usualWeight]} ${COLORS[tone ?? usualTone]} ${className}`}
      maxFontSizeMultiplier={variant === 'title' || variant === 'display' ? MOST_TITLE_GROWTH : undefined}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
    />
  );
}
