import {
  mdiAccountCircle,
  mdiAccountCircleOutline,
  mdiBell,
  mdiBellOutline,
  mdiCalendarCheck,
  mdiCalendarCheckOutline,
  mdiCompass,
  mdiCompassOutline,
  mdiMagnify,
} from '../theme/icons.generated';
import type {TabParamList} from './routes';

export interface Tab {
  name: keyof TabParamList;
  icon: string;
  selectedIcon: string;
}

export const TABS: Tab[] = [
  {name: 'Discover', icon: mdiCompassOutline, selectedIcon: mdiCompass},
  {name: 'Search', icon: mdiMagnify, selectedIcon: mdiMagnify},
  {name: 'MyEvents', icon: mdiCalendarCheckOutline, selectedIcon: mdiCalendarCheck},
  {name: 'Notifications', icon: mdiBellOutline, selectedIcon: mdiBell},
  {name: 'Profile', icon: mdiAccountCircleOutline, selectedIcon: mdiAccountCircle},
];
