import { BufferedEmitter } from '../../native/BufferedEmitter';

it('delivers buffered events, in order, to the first handler', async () => {
  const emitter = new BufferedEmitter();
  const handler = jest.fn();
  await emitter.emit('answer');
  await emitter.emit('end');

  emitter.subscribe(handler);

  expect(handler.mock.calls).toEqual([['answer'], ['end']]);
});

it('does not deliver a buffered event to a second handler', async () => {
  const emitter = new BufferedEmitter();
  const secondHandler = jest.fn();
  await emitter.emit('answer');
  emitter.subscribe(jest.fn());

  emitter.subscribe(secondHandler);

  expect(secondHandler).not.toHaveBeenCalled();
});

it('does not call an unsubscribed handler', async () => {
  const emitter = new BufferedEmitter();
  const handler = jest.fn();
  const unsubscribe = emitter.subscribe(handler);

  unsubscribe();
  await emitter.emit('answer');

  expect(handler).not.toHaveBeenCalled();
});

it("logs a handler's error instead of rejecting", async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const emitter = new BufferedEmitter();
  emitter.subscribe(() => Promise.reject(new Error('handler failed')));

  await emitter.emit('answer');

  expect(warn).toHaveBeenCalledWith('Error: handler failed');
});
