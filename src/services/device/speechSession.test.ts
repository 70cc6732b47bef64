import { EventEmitter } from 'node:events';

import { END_EVENT_TIMEOUT_MS, startSpeechSession, type SpeechEngine } from './speechSession';

jest.useFakeTimers();

function createSession(pendingLocale = Promise.resolve('en-US')) {
  const events = new EventEmitter();
  const engine: SpeechEngine = {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    addListener: (eventName, listener) => {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
  };
  const request = { language: 'en', country: 'EG', onTranscript: jest.fn(), onVolume: jest.fn() } as const;
  const emitResult = (transcript: string, isFinal: boolean) =>
    events.emit('result', { results: [{ transcript }], isFinal });
  return { engine, events, request, emitResult, session: startSpeechSession(engine, request, pendingLocale) };
}

async function createListeningSession() {
  const context = createSession();
  await jest.advanceTimersByTimeAsync(0);
  context.events.emit('start');
  return context;
}

test('starts the engine in the selected locale', async () => {
  const { engine } = await createListeningSession();

  expect(engine.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'en-US' }));
});

test('replaces a partial result and appends to a final one', async () => {
  const { request, emitResult } = await createListeningSession();

  emitResult('coffee 40', false);
  emitResult('coffee 45', true);
  emitResult(' taxi 60', false);

  expect(request.onTranscript.mock.calls).toEqual([['coffee 40'], ['coffee 45'], ['coffee 45 taxi 60']]);
});

test('includes the final result that arrives after stop', async () => {
  const { events, emitResult, session } = await createListeningSession();
  emitResult('coffee 40', false);

  session.stopListening();
  emitResult('coffee 45', true);
  events.emit('end');

  expect(await session.result).toEqual({ status: 'recognized', transcript: 'coffee 45' });
});

test('keeps the partial result when the final result is empty', async () => {
  const { events, emitResult, session } = await createListeningSession();

  emitResult('coffee 45', false);
  emitResult('', true);
  events.emit('end');

  expect(await session.result).toEqual({ status: 'recognized', transcript: 'coffee 45' });
});

test('keeps the transcript when an error follows it', async () => {
  const { events, emitResult, session } = await createListeningSession();

  emitResult('coffee 45', false);
  events.emit('error', { error: 'network' });
  events.emit('end');

  expect(await session.result).toEqual({ status: 'recognized', transcript: 'coffee 45' });
});

test.each([
  ['not-allowed', 'permissionDenied'],
  ['no-speech', 'noSpeech'],
  ['language-not-supported', 'languageUnsupported'],
  ['busy', 'unavailable'],
])('maps the error %s to %s', async (error, expectedReason) => {
  const { events, session } = await createListeningSession();

  events.emit('error', { error });
  events.emit('end');

  expect(await session.result).toEqual({ status: 'failed', reason: expectedReason });
});

test('discards the transcript on cancel', async () => {
  const { events, emitResult, session } = await createListeningSession();
  emitResult('coffee 45', true);

  session.cancelListening();
  events.emit('end');

  expect(await session.result).toEqual({ status: 'cancelled' });
});

test('never starts the engine when stopped before the locale is known', async () => {
  const { engine, session } = createSession();

  session.stopListening();
  await jest.runAllTimersAsync();

  expect(engine.start).not.toHaveBeenCalled();
});

test('defers a stop until the engine has started', async () => {
  const { engine, events, session } = createSession();
  await jest.advanceTimersByTimeAsync(0);

  session.stopListening();
  expect(engine.stop).not.toHaveBeenCalled();

  events.emit('start');
  expect(engine.stop).toHaveBeenCalledTimes(1);
});

test('fails when the locale lookup fails', async () => {
  const { session } = createSession(Promise.reject(new Error('no recognizer')));

  expect(await session.result).toEqual({ status: 'failed', reason: 'unavailable' });
});

test('resolves after the timeout when the engine never reports its end', async () => {
  const { emitResult, session } = await createListeningSession();
  emitResult('coffee 45', false);

  session.stopListening();
  jest.advanceTimersByTime(END_EVENT_TIMEOUT_MS);

  expect(await session.result).toEqual({ status: 'recognized', transcript: 'coffee 45' });
});

test('scales the volume to the range 0 to 1', async () => {
  const { events, request } = await createListeningSession();

  for (const value of [-2, 5, 12]) events.emit('volumechange', { value });

  expect(request.onVolume.mock.calls).toEqual([[0], [0.5], [1]]);
});

test('removes its listeners when it ends', async () => {
  const { events } = await createListeningSession();

  events.emit('end');

  expect(events.eventNames()).toEqual([]);
});
