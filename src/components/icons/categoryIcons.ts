import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bus from 'lucide-react-native/icons/bus';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Cake from 'lucide-react-native/icons/cake';
import Car from 'lucide-react-native/icons/car';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Coffee from 'lucide-react-native/icons/coffee';
import Coins from 'lucide-react-native/icons/coins';
import Droplets from 'lucide-react-native/icons/droplets';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Fuel from 'lucide-react-native/icons/fuel';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Laptop from 'lucide-react-native/icons/laptop';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Music from 'lucide-react-native/icons/music';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Percent from 'lucide-react-native/icons/percent';
import Pill from 'lucide-react-native/icons/pill';
import Pizza from 'lucide-react-native/icons/pizza';
import Plane from 'lucide-react-native/icons/plane';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Receipt from 'lucide-react-native/icons/receipt';
import Scissors from 'lucide-react-native/icons/scissors';
import Shapes from 'lucide-react-native/icons/shapes';
import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sofa from 'lucide-react-native/icons/sofa';
import Store from 'lucide-react-native/icons/store';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Tv from 'lucide-react-native/icons/tv';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wifi from 'lucide-react-native/icons/wifi';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

/** Categories store these names, so an entry is never renamed or removed. */
const ICON_BY_NAME = new Map<string, LucideIcon>([
  ['utensils', Utensils],
  ['coffee', Coffee],
  ['pizza', Pizza],
  ['cake', Cake],
  ['shopping-basket', ShoppingBasket],
  ['shopping-bag', ShoppingBag],
  ['shirt', Shirt],
  ['car-taxi-front', CarTaxiFront],
  ['car', Car],
  ['bus', Bus],
  ['bike', Bike],
  ['fuel', Fuel],
  ['plane', Plane],
  ['tree-palm', TreePalm],
  ['house', House],
  ['sofa', Sofa],
  ['wrench', Wrench],
  ['receipt', Receipt],
  ['zap', Zap],
  ['droplets', Droplets],
  ['wifi', Wifi],
  ['smartphone', Smartphone],
  ['laptop', Laptop],
  ['tv', Tv],
  ['heart-pulse', HeartPulse],
  ['pill', Pill],
  ['dumbbell', Dumbbell],
  ['scissors', Scissors],
  ['baby', Baby],
  ['users', Users],
  ['calendar-clock', CalendarClock],
  ['paw-print', PawPrint],
  ['graduation-cap', GraduationCap],
  ['book-open', BookOpen],
  ['popcorn', Popcorn],
  ['gamepad-2', Gamepad2],
  ['music', Music],
  ['gift', Gift],
  ['hand-heart', HandHeart],
  ['moon-star', MoonStar],
  ['shield', Shield],
  ['percent', Percent],
  ['landmark', Landmark],
  ['briefcase', Briefcase],
  ['store', Store],
  ['hand-coins', HandCoins],
  ['coins', Coins],
  ['trending-up', TrendingUp],
  ['shapes', Shapes],
]);

export const CATEGORY_ICON_NAMES: readonly string[] = [...ICON_BY_NAME.keys()];

/** Returns the icon of the "Other" category for an unknown `iconName`. */
export function resolveCategoryIcon(iconName: string): LucideIcon {
  return ICON_BY_NAME.get(iconName) ?? Shapes;
}
