import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { requestCamera, Scanner } from './scanner';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));

const [onCode, onError] = [jest.fn(), jest.fn()];
beforeEach(() => render(<Scanner torch onCode={onCode} onError={onError} />));

test('the back camera looks for QR codes only, by torchlight if asked', () => {
  expect(screen.root.props).toMatchObject({
    facing: 'back',
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

test('a code is passed on as the label holds it, not as Android would display it', () => {
  fireEvent(screen.root, 'barcodeScanned', { data: '4410', raw: 'tel:4410' });
  fireEvent(screen.root, 'barcodeScanned', { data: 'EL-1' });
  expect(onCode.mock.calls).toEqual([['tel:4410'], ['EL-1']]);
});

test('a camera that will not start is reported', () => {
  fireEvent(screen.root, 'mountError', { message: 'in use' });
  expect(onError).toHaveBeenCalledTimes(1);
});

test('a camera permission that only the settings can change is blocked', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await requestCamera()).toBe('blocked');
});
