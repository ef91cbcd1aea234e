import { createRequiredContext } from '../hooks/create-required-context';
import type { PlatformComponents } from './platform-components';
import type { PlatformServices } from './platform-services';

export const [PlatformServicesContext, usePlatformServices] =
  createRequiredContext<PlatformServices>('PlatformServices');

export const [PlatformComponentsContext, usePlatformComponents] =
  createRequiredContext<PlatformComponents>('PlatformComponents');
