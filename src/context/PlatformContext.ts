import type { Platform } from '../platform/platform';
import { createRequiredContext } from './createRequiredContext';

export const [PlatformContext, usePlatform] = createRequiredContext<Platform>('PlatformContext');
