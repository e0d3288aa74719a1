import './support/nativeModules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { QrScanner } from '../../native/platform';

// Nitro's hybrid objects need JSI, so both libraries are faked at their JavaScript API.
let mockCamera;

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  isScannedCode: (object) => 'value' in object,
  VisionCamera: {
    createDeviceFactory: async () => ({ getDefaultCamera: () => mockCamera.device }),
  },
  useCameraPermission() {
    const [hasPermission, setHasPermission] = require('react').useState(false);
    async function requestPermission() {
      setHasPermission(mockCamera.isAllowed);
      return mockCamera.isAllowed;
    }
    return { hasPermission, requestPermission };
  },
  useObjectOutput({ onObjectsScanned }) {
    mockCamera.scanFrame = (values) =>
      onObjectsScanned(values.map((value) => ({ type: 'qr', value })));
  },
}));

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput({ onBarcodeScanned }) {
    mockCamera.scanFrame = (values) =>
      onBarcodeScanned(values.map((rawValue) => ({ format: 'qr-code', rawValue })));
  },
}));

async function renderScanner(cameraFields = {}) {
  mockCamera = { isAllowed: true, device: { id: 'back', hasTorch: true }, ...cameraFields };
  const callbacks = { onScan: jest.fn(), onError: jest.fn() };
  render(<QrScanner isActive isTorchOn {...callbacks} />);
  await act(() => Promise.resolve());
  return { ...callbacks, camera: screen.UNSAFE_queryByType('Camera') };
}

it('reports the text of a scanned code', async () => {
  const { onScan } = await renderScanner();

  mockCamera.scanFrame(['ctrl:v1:FY-1:code']);

  expect(onScan).toHaveBeenCalledWith('ctrl:v1:FY-1:code');
});

it.each([
  ['no code', []],
  ['a code without text', [undefined]],
])('ignores a frame with %s', async (_description, values) => {
  const { onScan } = await renderScanner();

  mockCamera.scanFrame(values);

  expect(onScan).not.toHaveBeenCalled();
});

it.each([
  ['permissionDenied', { isAllowed: false }],
  ['unavailable', { device: undefined }],
])('reports %s instead of showing the camera', async (expectedReason, cameraFields) => {
  const { onError, camera } = await renderScanner(cameraFields);

  expect(onError.mock.calls).toEqual([[expectedReason]]);
  expect(camera).toBeNull();
});

it('reports a camera session error as unavailable', async () => {
  const { onError, camera } = await renderScanner();

  fireEvent(camera, 'error', new Error('Camera is already in use'));

  expect(onError).toHaveBeenCalledWith('unavailable');
});

it('does not set the torch before the camera has started', async () => {
  const { camera } = await renderScanner();

  expect(camera.props.torchMode).toBeUndefined();
});

it.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %s, sets torchMode to %s once started', async (hasTorch, expectedMode) => {
  const { camera } = await renderScanner({ device: { id: 'back', hasTorch } });

  fireEvent(camera, 'started');

  expect(camera.props.torchMode).toBe(expectedMode);
});
