export const atms = {
  title: 'Nearby ATMs',
  tool: 'ATMs',
  hint: 'Find the closest one, and your own bank’s',
  nearest: 'Nearest to you',
  nearestToCenter: 'Nearest to the centre',
  approximate: 'Distances are from your approximate location, and can be about 2 km off.',
  unnamed: 'ATM',
  ownBank: 'Your bank',
  ownBankOnly: 'My bank only',
  alwaysOpen: '24 hours',
  acceptsDeposits: 'Takes deposits',
  directions: 'Directions to {{name}}, {{distance}} away',
  noMapsApp: 'Install a maps app to get directions.',
  empty: {
    title: 'No ATMs listed here yet',
    message: 'Safi knows of none within {{distance}}. There may be some that aren’t on the map.',
  },
} as const;
