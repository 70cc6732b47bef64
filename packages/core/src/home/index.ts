export * from './dayForecasts';
export * from './homeFigures';
export * from './pinnedTools';
