import type { CallableHandler } from '../shared/callableHandler';

export const findAtms: CallableHandler<'findAtms'> = ({ position }, _caller, { catalogs }) =>
  Promise.resolve(catalogs.findAtms(position));
