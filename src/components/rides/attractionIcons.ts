import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Blocks from 'lucide-react-native/icons/blocks';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import Drama from 'lucide-react-native/icons/drama';
import Droplets from 'lucide-react-native/icons/droplets';
import Drum from 'lucide-react-native/icons/drum';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Footprints from 'lucide-react-native/icons/footprints';
import Orbit from 'lucide-react-native/icons/orbit';
import Rocket from 'lucide-react-native/icons/rocket';
import RollerCoaster from 'lucide-react-native/icons/roller-coaster';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrainFront from 'lucide-react-native/icons/train-front';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { AttractionCategory } from '../../domain/attractions';

export const ATTRACTION_ICONS: Record<AttractionCategory, LucideIcon> = {
  boat: Sailboat,
  carousel: FerrisWheel,
  coaster: RollerCoaster,
  dark_ride: WandSparkles,
  driving: Car,
  fireworks: Sparkles,
  meet: Camera,
  parade: Drum,
  play_area: Blocks,
  safari: Binoculars,
  show: Drama,
  simulator: Rocket,
  spinner: Orbit,
  tower: ArrowDownToLine,
  train: TrainFront,
  walkthrough: Footprints,
  water: Droplets,
};
