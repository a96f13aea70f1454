import { act, fireEvent, screen } from '@testing-library/react-native';
import { addKneeInjury } from '@dev/scenarios/kneeInjury';
import {
  enterText,
  pickDate,
  pressButton,
  readStores,
  renderTab,
  selectOption,
  user,
} from '@test/support/renderApp';
import { saveManualSample } from '@/application/health/manualSamples';

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

describe('units', () => {
  it('changes through the picker', async () => {
    const services = await renderTab('Me');

    await pressButton('Units');
    fireEvent(screen.getByTestId('picker'), 'valueChange', 'lb', 1);
    await pressButton('Done');

    expect(readStores(services).settings.getValue().unit).toBe('lb');
  });
});

describe('injuries', () => {
  const listInjuries = services => readStores(services).injuries.getValue();

  async function startKneeInjury() {
    const services = await renderTab('Me');
    await pressButton('Add injury');
    await selectOption('Knee');
    return services;
  }

  it('adds one', async () => {
    await startKneeInjury();
    await selectOption('Right');
    await pickDate('Started', new Date(2027, 0, 5));

    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: 'Right knee, Active since 5 Jan' }),
    ).toBeOnTheScreen();
  });

  it('moves a future start date to today', async () => {
    const services = await startKneeInjury();
    await pickDate('Started', new Date(2027, 0, 20));

    await pressButton('Save');

    expect(listInjuries(services)).toMatchObject([{ startDate: '2027-01-13' }]);
  });

  it('asks before dropping an unsaved one', async () => {
    await startKneeInjury();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByRole('radio', { name: 'Knee' })).toBeChecked();
  });

  it('keeps the form open when saving fails', async () => {
    const services = await startKneeInjury();
    services.keyValueStore.failWritesAfter(0);

    await pressButton('Save');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Knee' })).toBeChecked();
  });

  it('edits one in place', async () => {
    const services = await renderTab('Me', addKneeInjury);
    await pressButton(/^Left knee/);
    await enterText('Note (optional)', 'Better');

    await pressButton('Save');

    expect(listInjuries(services)).toMatchObject([{ area: 'knee', note: 'Better' }]);
  });

  it('resolves one and reopens it', async () => {
    const services = await renderTab('Me', addKneeInjury);

    await pressButton('Resolve Left knee');
    expect(listInjuries(services)).toMatchObject([{ status: 'resolved' }]);
    await pressButton('Show resolved (1)');
    await pressButton('Reopen Left knee');

    expect(listInjuries(services)).toMatchObject([{ status: 'active' }]);
  });

  it('deletes one, with undo', async () => {
    const services = await renderTab('Me', addKneeInjury);
    await pressButton(/^Left knee/);

    await pressButton('Delete');
    expect(listInjuries(services)).toEqual([]);
    await pressButton('Undo');

    expect(listInjuries(services)).toHaveLength(1);
  });
});

describe('samples', () => {
  const listSamples = (services, metric = 'bodyweight') =>
    readStores(services).healthSamples.getValue().listSamples(metric);

  async function editStoredWeight(unit = 'kg') {
    const services = await renderTab('Me', application =>
      saveManualSample(application, { metric: 'bodyweight', value: 100, date: '2027-01-12' }),
    );
    await selectOption(unit);
    await pressButton(/^Bodyweight/);
    await pressButton(/^Yesterday/);
    return services;
  }

  it('shows a new bodyweight and its change on the card', async () => {
    await renderTab('Me', application =>
      saveManualSample(application, { metric: 'bodyweight', value: 83.6, date: '2026-12-14' }),
    );
    await pressButton('Add bodyweight');
    await enterText('Weight', '82,4');

    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: 'Bodyweight, 82.4 kg, −1.2 kg in 30 days' }),
    ).toBeOnTheScreen();
  });

  it('refuses an implausible bodyweight', async () => {
    await renderTab('Me');
    await pressButton('Add bodyweight');

    await enterText('Weight', '824');

    expect(screen.getByText('Enter a weight from 20 to 500 kg')).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  it('keeps the stored kilograms when only the date changes in pounds', async () => {
    const services = await editStoredWeight('lb');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('220.5');

    await pickDate('Date', new Date(2026, 11, 30));
    await pressButton('Save');

    expect(listSamples(services)).toMatchObject([{ value: 100, date: '2026-12-30' }]);
  });

  it('deletes an entry, with undo', async () => {
    const services = await editStoredWeight();

    await pressButton('Delete');
    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
    await pressButton('Undo');

    expect(listSamples(services)).toMatchObject([{ value: 100 }]);
  });

  it('dates typed sleep today', async () => {
    const services = await renderTab('Me');
    await pressButton(/^Sleep/);
    await pressButton('Add sleep');
    await enterText('Hours asleep', '5.5');

    await pressButton('Save');

    expect(listSamples(services, 'sleepHours')).toMatchObject([{ value: 5.5, date: '2027-01-13' }]);
  });
});

describe('volume targets', () => {
  const listTargets = services => readStores(services).volumeTargets.getValue();

  async function enterMinimum(rowName: RegExp, minSets: string) {
    const services = await renderTab('Me');
    await pressButton(/^Weekly volume targets/);
    await pressButton(rowName);
    await enterText('Minimum sets', minSets);
    return services;
  }

  it('saves the band of one muscle', async () => {
    const services = await enterMinimum(/^Chest/, '14');

    await pressButton('Save');

    expect(listTargets(services)).toEqual([{ muscleId: 'chest', minSets: 14, maxSets: 20 }]);
  });

  it('refuses a minimum above the maximum', async () => {
    await enterMinimum(/^Chest/, '21');

    expect(screen.getByText('Enter a whole number from 21 to 100')).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  it('sets all muscles at once and resets them', async () => {
    const services = await enterMinimum(/^All muscles/, '6');

    await pressButton('Save');
    expect(listTargets(services)).toHaveLength(18);
    await pressButton('Reset all');

    expect(listTargets(services)).toEqual([]);
  });
});

describe('analytics', () => {
  function listSentEvents({ connectivity, analytics }) {
    act(() => connectivity.setConnected(true));
    return analytics.sentBatches.flatMap(batch => batch.events);
  }

  it('records the launch and each screen', async () => {
    const services = await renderTab('Me');

    expect(listSentEvents(services)).toMatchObject([
      { name: 'app_open' },
      { name: 'screen_view', routeName: 'Map' },
      { name: 'screen_view', routeName: 'Me' },
    ]);
  });

  it('sends nothing after an opt-out', async () => {
    const services = await renderTab('Me');

    await user.press(screen.getByRole('switch', { name: 'Share anonymous usage' }));
    await pressButton('Privacy and licences');

    expect(listSentEvents(services)).toEqual([]);
  });
});

it('shows the full licence of the typeface', async () => {
  await renderTab('Me');
  await pressButton('Privacy and licences');
  await pressButton(/^Licence texts/);

  await pressButton(/^@expo-google-fonts\/inter/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
});
