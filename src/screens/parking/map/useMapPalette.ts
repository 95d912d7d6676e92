import type { MapPalette } from '../../../platform/map/map';
import { useTheme } from '../../../theme/useTheme';

const lightPalette: MapPalette = {
  land: '#E9EFE9',
  building: '#DBE3DC',
  park: '#CFE6D1',
  water: '#C3DCE6',
  road: '#FFFFFF',
  highway: '#FBF6E4',
  label: '#4C5751',
};

const darkPalette: MapPalette = {
  land: '#182020',
  building: '#232D2D',
  park: '#173527',
  water: '#152F3D',
  road: '#354142',
  highway: '#4B5654',
  label: '#B0B9B5',
};

export function useMapPalette(): MapPalette {
  return useTheme().isDark ? darkPalette : lightPalette;
}
