import { act, render, screen } from '@testing-library/react-native';
import { createVideoPlayer, useVideoPlayer } from 'expo-video';
import { createMediaViews } from './media-views';

jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  createVideoPlayer: jest.fn(),
  useVideoPlayer: jest.fn(),
}));

function fakePlayer({ uri }) {
  let listener;
  return {
    addListener(_event, given) {
      listener = given;
      return { remove() {} };
    },
    become: (status) => act(async () => listener({ status })),
    generateThumbnailsAsync: async () => [{ frameOf: uri }],
    release: jest.fn(),
  };
}
createVideoPlayer.mockImplementation(fakePlayer);
useVideoPlayer.mockImplementation(fakePlayer);

const { Still, Player } = createMediaViews();
const onError = jest.fn();
const remote = (name, idleS = '0') => ({
  url: `https://gateway.test/media/${name}`,
  headers: { authorization: 'Bearer t', 'x-idle-s': idleS },
});
const still = (kind, source, label = 'Before') => (
  <Still key={label} kind={kind} source={source} label={label} fit="cover" onError={onError} />
);
const players = () => createVideoPlayer.mock.results.map(({ value }) => value);

test('a photo on the gateway is fetched with the session’s headers and never cached on disk', () => {
  render(still('photo', remote('a')));
  expect(screen.getByLabelText('Before').props).toMatchObject({
    source: { uri: remote('a').url, headers: remote('a').headers },
    cachePolicy: 'memory',
  });
});

test('a recycled cell shows its new photo, from the phone’s own folder', () => {
  render(still('photo', remote('a')));
  screen.rerender(still('photo', { path: 'media/b.jpg' }));
  expect(screen.getByLabelText('Before').props.source).toEqual({
    uri: 'file:///mock/document/files/media/b.jpg',
  });
});

test('first frames are read one video at a time, and a broken video holds up no other', async () => {
  render(<>{['a', 'b'].map((name) => still('video', remote(name), name))}</>);
  await act(async () => {});
  expect(players()).toHaveLength(1);

  await players()[0].become('error');
  await players()[1].become('readyToPlay');
  expect(screen.getByLabelText('a').props.source).toBeNull();
  expect(screen.getByLabelText('b').props.source).toEqual({ frameOf: remote('b').url });
  for (const player of players()) expect(player.release).toHaveBeenCalledTimes(1);
});

test('a playing video is not restarted by a change in its headers, nor cached', () => {
  render(<Player source={remote('a', '0')} label="After" onError={onError} />);
  screen.rerender(<Player source={remote('a', '5')} label="After" onError={onError} />);
  expect(useVideoPlayer.mock.lastCall[0]).toEqual({
    uri: remote('a').url,
    headers: remote('a', '0').headers,
    useCaching: false,
  });
});

test('a video that cannot play is reported', async () => {
  render(<Player source={remote('a')} label="After" onError={onError} />);
  await useVideoPlayer.mock.results[0].value.become('error');
  expect(onError).toHaveBeenCalledTimes(1);
});
