import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import type { TextProps } from './Text';
import { Text } from './Text';

const CLOSING_PUNCTUATION = /[.?!。？！]$/;

export interface TitleProps extends Omit<TextProps, 'children'> {
  children: string;
  accentColor?: ColorToken;
}

/** A heading that ends in an accent mark: its own closing punctuation, or a full stop. */
export function Title({
  children,
  variant = 'titleLarge',
  accentColor = 'accent',
  ...textProps
}: TitleProps): ReactNode {
  const { colors } = useTheme();
  const punctuation = CLOSING_PUNCTUATION.exec(children)?.[0] ?? '.';
  return (
    <Text role="heading" aria-label={children} variant={variant} {...textProps}>
      {children.replace(CLOSING_PUNCTUATION, '')}
      <NativeText style={{ color: colors[accentColor] }}>{punctuation}</NativeText>
    </Text>
  );
}
