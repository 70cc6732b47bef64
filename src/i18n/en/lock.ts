export const lock = {
  title: 'Safi is locked',
  message: 'Your money stays private until you unlock it.',
  unlock: 'Unlock',
  setting: 'App lock',
  externalAmounts: {
    title: 'Amounts outside Safi',
    hint: 'Show them on widgets and notifications, even with the lock on',
  },
  methods: {
    face: 'Open with your face or passcode',
    fingerprint: 'Open with your fingerprint or passcode',
    passcode: 'Open with your phone’s passcode',
    none: 'Needs a screen lock on this phone',
  },
  prompts: { unlock: 'Unlock Safi', enable: 'Turn on the app lock', disable: 'Turn off the app lock' },
  errors: {
    failed: 'Your phone couldn’t confirm it’s you. Try again.',
    lockedOut: 'Too many tries. Lock your phone, open it with its passcode, then try again.',
    unavailable: 'Set a screen lock in your phone’s settings first.',
  },
} as const;
