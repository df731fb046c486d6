import { fireEvent, render, screen } from '@testing-library/react-native';
import { GoogleMap } from './google-map';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const [fitToCoordinates, onMoved, onPress] = [jest.fn(), jest.fn(), jest.fn()];
const site = { lat: 24.7, lng: 46.6 };
const markers = [{ ...site, id: 'c', shape: 'cluster', text: '3', label: '3 sites', color: 'teal', onPress }];

beforeEach(() => {
  render(<GoogleMap markers={markers} focus={[site]} onMoved={onMoved} dark />, {
    createNodeMock: () => ({ fitToCoordinates }),
  });
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 512 } } });
});

test('the map is Google’s, and does not track the phone', () => {
  expect(screen.root.props).toMatchObject({ provider: 'google', userInterfaceStyle: 'dark' });
  expect(screen.root.props.showsUserLocation).toBeUndefined();
});

test('once it is ready, the map shows the streets around a lone site', () => {
  expect(fitToCoordinates).not.toHaveBeenCalled();
  fireEvent(screen.root, 'mapReady');
  expect(fitToCoordinates.mock.lastCall[0]).toEqual([
    { latitude: expect.closeTo(24.698, 5), longitude: expect.closeTo(46.598, 5) },
    { latitude: expect.closeTo(24.702, 5), longitude: expect.closeTo(46.602, 5) },
  ]);
});

test('a region two tiles of level 10 wide is reported as zoom 10', () => {
  fireEvent(screen.root, 'mapReady');
  const lngSpan = (2 * 360) / 2 ** 10;
  const region = { latitude: site.lat, longitude: site.lng, latitudeDelta: 1, longitudeDelta: lngSpan };
  fireEvent(screen.root, 'regionChangeComplete', region);
  expect(onMoved).toHaveBeenCalledWith({ ...site, latSpan: 1, lngSpan, zoom: 10 });
});

test('a cluster shows its count and can be tapped', () => {
  expect(screen.getByLabelText('3 sites')).toHaveTextContent('3');
  fireEvent.press(screen.getByLabelText('3 sites'));
  expect(onPress).toHaveBeenCalledTimes(1);
});
