export const account = {
  unconfigured: {
    title: 'This copy of Safi isn’t set up',
    message: 'It was built without the settings below. Set them and build it again, or install the latest version.',
  },
  restore: {
    checking: { title: 'Getting Safi ready', message: 'Looking for anything you’ve saved before.' },
    restoring: {
      title: 'Bringing everything back',
      message: 'Your wallets, budgets and history are on their way. Keep Safi open.',
    },
    failed: {
      title: 'We couldn’t finish loading',
      message: 'Anything you’ve backed up is safe. Safi will keep trying.',
    },
    stopped: {
      title: 'We couldn’t finish loading',
      message: 'Anything you’ve backed up is safe. Try again, or update Safi.',
    },
    signInExpired: { title: 'Your sign-in has ended', message: 'Sign in again to bring your records to this phone.' },
    offline: 'Connect once to bring your account to this phone. After that, Safi works offline.',
  },
  storageError: {
    title: 'Safi can’t open your records',
    message: 'Nothing was deleted. Free up some space or restart your phone, then try again.',
    newerFormat:
      'A newer version of Safi saved the records on this phone. They’re safe, and will open once you update.',
  },
  diskFull: {
    title: 'Your phone is out of space',
    message: 'Safi couldn’t save to this phone. Free up some space, then try again.',
  },
  unreadable: {
    title: 'Some records couldn’t be read',
    message: 'Totals may be incomplete until Safi gets them again from your backup.',
  },
  outdated: {
    title: 'Update Safi',
    message: 'This version can’t read some of your records. Update to see them all.',
  },
  replaced: {
    title: 'Safi is now on another phone',
    message: 'The free plan keeps one phone up to date, so totals here may be out of date.',
    activate: 'Use this phone',
    seePro: 'Use both with Pro',
    done: 'Safi is back on this phone',
    takeoverTitle: 'Use Safi on this phone?',
    takeoverMessage:
      'Your other phone may have newer changes. Safi brings them here first, then saves this one. The other phone stops updating.',
    notSaved: {
      declined: 'Not saved. Make this change on your other phone.',
      unreachable: 'Not saved. Connect to move Safi to this phone, then try again.',
    },
  },
  signInAgain: {
    action: 'Sign in again',
    message: 'Everything you added on this phone is still here, and is backed up as soon as you’re in.',
    required: 'Your sign-in has ended. Choose “Sign in again” on Home, then try again.',
    done: 'Signed in. Backup is on again.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Safi?',
    message: 'Your records are removed from this phone, and come back when you sign in.',
    unsyncedTitle: { one: '1 change isn’t backed up', other: '{{count}} changes aren’t backed up' },
    unsyncedMessage:
      'Signing out now deletes what isn’t backed up, for good. To keep it, stay signed in until the backup finishes.',
    unconfirmedTexts: {
      one: '1 text from a sender you haven’t confirmed is only on this phone, and will be deleted. To keep it, confirm the sender in Review.',
      other:
        '{{count}} texts from senders you haven’t confirmed are only on this phone, and will be deleted. To keep them, confirm the senders in Review.',
    },
    automation: 'This phone’s key for forwarding texts will stop working. Remove the automation that uses it.',
    discard: 'Delete and sign out',
    stay: 'Stay signed in',
  },
  sync: {
    title: 'Backup and sync',
    states: {
      synced: { title: 'Your records are backed up', message: 'Sign in on a new phone and they’ll be there.' },
      syncing: { title: 'Backing up', message: 'Keep using Safi while this finishes.' },
      offline: {
        title: 'Waiting for a connection',
        message: 'Changes are saved on this phone, and backed up when you’re online.',
      },
      failed: {
        title: 'The backup didn’t finish',
        message: 'Your changes are safe on this phone. Safi will keep trying.',
      },
      stopped: {
        title: 'The backup has stopped',
        message: 'Your changes are safe on this phone. Try again, or update Safi.',
      },
      refused: {
        title: 'Some changes aren’t backed up',
        message: 'They’re safe on this phone, and the rest is backed up.',
      },
      signInExpired: {
        title: 'Backup is paused',
        message: 'Your sign-in has ended. Your changes are safe on this phone.',
      },
      replaced: {
        title: 'Backing up only',
        message: 'What you add here is backed up, but changes from your other phone don’t arrive.',
      },
    },
    waiting: 'Waiting to upload',
    noChanges: 'Nothing',
    changeCount: { one: '1 change', other: '{{count}} changes' },
    lastSync: 'Last sync',
    lastSyncTime: 'Finished {{time}}',
    devices: 'Sync across phones',
    devicesFree: 'The free plan keeps one phone up to date',
    devicesPro: 'On for every phone you sign in to',
    syncNow: 'Sync now',
    retry: 'Retry',
    refusedCount: { one: '1 change couldn’t be backed up.', other: '{{count}} changes couldn’t be backed up.' },
    seeRefused: 'See details',
    refusedTitle: 'Only on this phone',
    otherRefused: 'Other changes',
    refusedHelp:
      'This can happen when Pro has ended or a shared ledger has changed. Renew Pro or edit the item and retry, or discard the change.',
  },
  discard: {
    action: 'Discard the change to “{{name}}”',
    title: 'Discard this change?',
    message: '“{{name}}” goes back to how it is in your backup. If it was never backed up, it’s deleted for good.',
    confirm: 'Discard change',
    done: 'Change discarded',
  },
  records: {
    transaction: 'Transaction',
    capture: 'Bank text',
    budget: 'Budget',
    activeDay: 'A day of your streak',
    settings: 'Your settings',
    other: 'A change you made',
    deleted: 'Deleted',
  },
  deletion: {
    title: 'Delete account',
    intro: 'This removes your Safi account and everything in it. It can’t be undone.',
    offline: 'You’re offline. Connect to delete your account.',
    subscription: {
      title: 'Have Pro? Cancel it first',
      ios: 'Deleting your account doesn’t cancel it. The App Store keeps billing until you do.',
      android: 'Deleting your account doesn’t cancel it. Google Play keeps billing until you do.',
      manage: 'Manage subscriptions',
    },
    consequences: 'What happens',
    device: {
      title: 'This phone is cleared now',
      message:
        'Records, receipt photos, widgets and reminders. Your other phones clear themselves when Safi next opens online.',
    },
    cloud: {
      title: 'Your backup is erased',
      message: 'Wallets, transactions, budgets, bank texts and receipts: usually within hours, always within 30 days.',
    },
    ownedLedger: { title: '“{{name}}” is deleted', message: 'You own this shared ledger, so its members lose it too.' },
    joinedLedger: {
      title: 'You leave “{{name}}”',
      message: 'What you added stays in this shared ledger, without your name.',
    },
    start: 'Delete my account',
    confirmTitle: 'Confirm it’s you',
    confirmMessage: 'Your account is deleted as soon as you confirm.',
    confirm: 'Delete forever',
    done: 'Your account was deleted',
  },
  privacy: {
    title: 'Privacy',
    headline: 'Your money is your business',
    summary: 'No ads and no data selling. Safi never asks for your banking password.',
    sections: { device: 'Stays on this phone', account: 'Saved to your account', request: 'Sent only when you ask' },
    topics: {
      receipts: {
        title: 'Receipt photos',
        message:
          'Backed up with Pro. No other user sees them, even in a shared ledger. On iPhone they’re also in your iCloud Backup.',
      },
      statements: { title: 'Statement files', message: 'Read on the phone. Only the rows you import are saved.' },
      analytics: { title: 'Usage counts', message: 'Screen names only. Never an amount, a shop or a text.' },
      errors: {
        title: 'Error reports',
        message: 'Where Safi went wrong, with no amounts or texts. Sent only if you share diagnostics.',
      },
      records: {
        title: 'Your profile and ledger',
        message: 'Backed up with Google Firebase, with a random code for this phone. No other user can read them.',
      },
      texts: {
        title: 'Bank texts',
        message:
          'Only those about money. One-time codes and other messages are dropped, even if your automation forwards them. Texts that your phone catches from an unknown sender stay on it until you confirm the bank.',
      },
      sharing: {
        title: 'Shared ledgers',
        message:
          'Members see that ledger and what you share with it, never your balances or bank texts. An invited address is kept until the invite ends.',
      },
      ai: { title: 'AI reading', message: 'The one text you choose goes to an AI service. Never your ledger.' },
      location: {
        title: 'Prices and ATMs',
        message: 'Your location to about 100 m, or your city, and the barcode go to Safi, which doesn’t keep them.',
      },
      priceReports: {
        title: 'Prices you add',
        message:
          'Shoppers nearby see them for 90 days, without your name. Safi keeps who added each and where, to about 3 km, and which shoppers you hid or reported.',
      },
      scanner: {
        title: 'Barcode scanner',
        message:
          'The picture stays on your phone. On Android, Google’s scanner sends Google usage figures, your phone’s model and a random code.',
      },
      purchase: { title: 'Buying Pro', message: 'Apple or Google takes the payment. Safi never sees your card.' },
      voice: {
        title: 'Voice entry',
        message: 'Your phone’s speech service may send the audio to Apple or Google. Safi keeps only the words.',
      },
    },
  },
} as const;
