import type { LocationKind } from '../domain/types/collection';
import type { IconName } from './Icon';

export const LOCATION_KIND_LABELS: Record<LocationKind, string> = { binder: 'Binder', box: 'Box' };

export const LOCATION_KIND_ICONS: Record<LocationKind, IconName> = {
  binder: 'notebook-outline',
  box: 'archive-outline',
};

export const NO_LOCATION_LABEL = 'No location';
export const NO_LOCATION_ICON: IconName = 'cards-outline';
