import { createFunctions } from './createFunctions';
import { createPlatformServices } from './platform/createPlatformServices';

export default createFunctions({
  ...createPlatformServices(),
});
