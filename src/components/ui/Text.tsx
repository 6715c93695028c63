import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  title: 'font-display text-[28px] leading-[34px]',
  heading: 'font-display text-[21px] leading-[26px]',
  body: 'font-body text-base',
  strong: 'font-strong text-base',
  small: 'font-body text-sm',
  label: 'font-strong text-sm',
  tiny: 'font-strong text-xs',
  fine: 'font-body text-xs',
  book: 'font-book text-[19px] leading-[28px]',
  step: 'font-body text-[17px] leading-[24px]',
  figure: 'font-strong text-[32px] leading-[38px]',
};

const TONES = { text: 'text-text', secondary: 'text-secondary', primary: 'text-primary', surface: 'text-surface' };
export type Tone = keyof typeof TONES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'text', className = '', ...rest }: TextProps) {
  return <NativeText className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`} {...rest} />;
}
