// Importing this module gives each test of the file fake timers.

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
