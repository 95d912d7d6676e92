import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { memo } from 'react';
import type { ColorToken, Tone } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  /** Takes the tone's text colour instead of `color`. */
  tone?: Tone;
  strokeWidth?: number;
}

/** A decorative line icon. The control around it carries the label. */
export const Icon = memo(function IconView({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  tone,
  strokeWidth = 1.9,
}: IconProps): ReactNode {
  const { colors, tones } = useTheme();
  const stroke = tone ? tones[tone].text : colors[color];
  return (
    <Glyph aria-hidden size={size} color={stroke} strokeWidth={strokeWidth} style={iconStyle} />
  );
});

const iconStyle = { flexShrink: 0 };
