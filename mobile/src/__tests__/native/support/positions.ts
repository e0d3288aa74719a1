import { native } from './nativeModules';

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

export function enqueuePosition(fields = {}) {
  const coords = { latitude: 51.5, longitude: -0.12, accuracy: 8 };
  native.RNCGeolocation.getCurrentPosition.mockImplementationOnce((_options, onSuccess) =>
    onSuccess({ coords, timestamp: Date.now(), mocked: false, ...fields }),
  );
}

export function enqueuePositionError(name: keyof typeof ERROR_CODES) {
  native.RNCGeolocation.getCurrentPosition.mockImplementationOnce((_options, _onSuccess, onError) =>
    onError({ code: ERROR_CODES[name], message: name, ...ERROR_CODES }),
  );
}
