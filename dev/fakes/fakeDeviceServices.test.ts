import { createFakeDeviceServices } from './fakeDeviceServices';

// These cover the platform limits that the fakes must enforce for other tests to be meaningful.

const NOTIFICATION = { id: 'brief', channelId: 'brief', title: 'Title', body: 'Body', url: 'safi://home' } as const;

test('secure storage rejects the key that Firebase Auth uses', async () => {
  const { secureStorage } = createFakeDeviceServices();

  await expect(secureStorage.setItem('firebase:authUser:key:[DEFAULT]', '{}')).rejects.toThrow('SecureStore key');
});

test('a prompt cannot grant a denied permission', async () => {
  const { speech } = createFakeDeviceServices();

  speech.setPermission('denied');

  expect(await speech.requestPermission()).toBe(false);
});

test('no notification is shown without the permission', async () => {
  const { push } = createFakeDeviceServices();

  await push.showNotification(NOTIFICATION);

  expect(push.shownNotifications).toEqual([]);
});

test('the 65th scheduled notification is rejected', async () => {
  const { push } = createFakeDeviceServices();
  for (let index = 0; index < 64; index += 1) {
    await push.scheduleNotification({ ...NOTIFICATION, id: `reminder${index}`, deliverAt: index });
  }

  await expect(push.scheduleNotification({ ...NOTIFICATION, deliverAt: 64 })).rejects.toThrow('at most 64');
});

test('deleting a media directory keeps a sibling with the same name prefix', async () => {
  const { mediaStore } = createFakeDeviceServices();
  await mediaStore.putFile('user1/a.jpg', new Uint8Array([1]));
  await mediaStore.putFile('user10/a.jpg', new Uint8Array([2]));

  await mediaStore.deleteDirectory('user1');

  expect(mediaStore.getStoredPaths()).toEqual(['user10/a.jpg']);
});
