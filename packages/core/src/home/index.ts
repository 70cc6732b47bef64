export * from './dayForecasts';
export * from './givenName';
export * from './homeFigures';
export * from './pinnedTools';
