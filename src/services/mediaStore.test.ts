import { validateMediaPath } from './mediaStore';

test.each(['user1', 'user1/receipts/a1-b2_c3.jpg'])('accepts the path %j', async (path) => {
  await expect(validateMediaPath(path)).resolves.toBeUndefined();
});

test.each(['', '.', '..', 'user1/../user2', '/user1', 'user1/', 'user1/%2e%2e', 'file:///a.jpg', 'a\\b'])(
  'rejects the path %j',
  async (path) => {
    await expect(validateMediaPath(path)).rejects.toThrow('media path');
  },
);
