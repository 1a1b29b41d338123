import Car from 'lucide-react-native/icons/car';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Plane from 'lucide-react-native/icons/plane';
import Ship from 'lucide-react-native/icons/ship';
import TrainFront from 'lucide-react-native/icons/train-front';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Truck from 'lucide-react-native/icons/truck';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';

export const ICON_BY_BLOCK_TYPE = {
  workshop: Wrench,
  travel: Plane,
  timeoff: TreePalm,
  other: CircleEllipsis,
};

export const ICON_BY_ITEM_ENTITY = { session: Flag, scheduleItem: Wrench, meal: Utensils };

export const ICON_BY_TRAVEL_MODE = { flight: Plane, train: TrainFront, car: Car, ferry: Ship };

export const ICON_BY_VEHICLE_KIND = { racecar: Car, truck: Truck };
