import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { radii } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';

export interface TagThumbnailProps {
  uri: string;
}

export function TagThumbnail({ uri }: TagThumbnailProps): ReactNode {
  const { t } = useTranslation();
  // "resize" decodes at the displayed size on Android, which a long list needs.
  return (
    <Image
      accessible
      role="img"
      aria-label={t('prices.tagPhoto')}
      resizeMethod="resize"
      source={{ uri }}
      style={useStyles().thumbnail}
    />
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  thumbnail: {
    width: 40,
    height: 40,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceContainer,
  },
}));
