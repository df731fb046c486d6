import { createTranslator } from '@emt/i18n';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { requestPermissionsAsync } from 'expo-notifications';
import { newTask, site } from '../../../packages/domain/test/task';
import { createTestApp } from './entry';
import { createGateway } from './gateway';

// These need a phone's native code as soon as they are imported or called.
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.mock('expo-notifications', () => jest.requireActual('./expo-notifications'));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { gatewayUrl: 'https://gateway.test', mapsOn: [] } },
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Generous, because a busy machine must not fail the test. Nothing waits this long when it passes.
configure({ asyncUtilTimeout: 30_000 });

const t = createTranslator('en');

/** The last control of that name, which is the bottom button where a row has the same one. */
async function tap(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false, busy: false });
  await act(async () => fireEvent.press(controls.at(-1)));
}

async function type(label: string | RegExp, text: string) {
  const field = await waitFor(() => {
    const found = screen.getAllByLabelText(label).find((each) => each.type === 'TextInput');
    expect(found).toBeDefined();
    return found;
  });
  await act(async () => fireEvent.changeText(field, text));
}

test('a technician signs in, does a whole visit with no network, and it reaches the gateway', async () => {
  const gateway = createGateway(newTask({ scheduledAt: new Date().toISOString() }).file);
  const { app, client, faults } = createTestApp(gateway.fetch, site);
  const setNetwork = (connected: boolean) =>
    act(async () => {
      gateway.reachable = connected;
      client.signals.network({ connected, wifi: false });
    });

  try {
    render(app);
    await type(t('signIn.employeeId'), 'T100');
    await type(t('signIn.password'), 'a long password');
    await tap(t('signIn.submit'));
    await tap(/Olaya Towers/);

    await setNetwork(false);
    await tap(t('step.check_in'));
    await tap(t('step.start'));
    await tap(t('step.scan'));
    const scanner = await screen.findByTestId('scanner');
    await act(async () => fireEvent(scanner, 'code', 'QR-A'));
    await tap(t('media.take.photo'));
    await tap(t('step.checklist'));
    await tap(t('answer.true'), 'radio');
    await type(/Lining/, '7,5');
    await tap(t('step.after'));
    await tap(t('media.take.photo'));
    await tap(t('step.check_out'));
    await tap(t('step.report'));
    await tap(t('preview.submit'));
    await screen.findAllByText(t('visit.submitted'));
    expect(gateway.file.status).toBe('assigned');

    await setNetwork(true);
    await waitFor(() => expect(client.sync.get()).toMatchObject({ unsentEntries: 0, unsentFiles: 0 }));
  } finally {
    await act(client.stop);
  }

  expect(gateway.file).toMatchObject({
    status: 'awaiting_approval',
    visits: [{ flaggedOffsite: false, departAt: expect.any(String) }],
    scans: [{ result: 'match', elevatorId: 'A' }],
    answers: [{ value: true }, { value: 7.5 }],
    media: [{ phase: 'before' }, { phase: 'after' }],
  });
  expect(gateway.uploads).toEqual(['photo 1', 'photo 2']);
  expect(notificationAsync).toHaveBeenCalledWith('success');
  expect(requestPermissionsAsync).toHaveBeenCalled();
  expect(faults).toEqual([]);
});
