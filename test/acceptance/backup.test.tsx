import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBackupText, createPickedFile } from '../backupFiles';
import fixture from '../fixtures/backup-v1.json';
import { carLoan, createContent, familyHome } from '../fixtures/scenarios';
import { openScenario, pressControl, renderApp } from '../renderApp';
import { openSettings } from '../settingsScreen';
import { failStatements } from '../testServices';

const holidayFlat = createContent({ name: 'Holiday flat' });
const createSeed = (...contents) => ({
  scenarios: contents.map((content) => ({ content, shouldRun: false })),
});
const getCheckbox = (name) => screen.getByRole('checkbox', { name });

async function openBackup(seed) {
  const services = await openSettings(seed);
  await pressControl('Back up or import');
  return services;
}

async function chooseFile(file, seed) {
  const services = await openBackup(seed);
  services.device.pickedFile = file;
  await pressControl('Choose a file');
  await screen.findByRole('heading', { name: /scenarios? found$|backup|file/ });
  return services;
}

const previewScenarios = (contents, seed) => chooseFile(createPickedFile(createBackupText(contents)), seed);

async function readStoredNames({ storage }) {
  return (await storage.queryRows('SELECT name FROM scenario ORDER BY name')).map(({ name }) => name);
}

async function waitForSharedFile({ files }) {
  await waitFor(() => expect(files.shareTextFile).toHaveBeenCalledTimes(1));
  const [{ fileName, text }] = files.shareTextFile.mock.calls[0];
  return { fileName, scenarios: JSON.parse(text).scenarios };
}

describe('backing up', () => {
  it('shares every scenario in a dated file on the free plan', async () => {
    const services = await openBackup(createSeed(familyHome, carLoan));

    await pressControl('Save a backup');

    expect(await waitForSharedFile(services)).toEqual({
      fileName: 'Sparepath backup 2027-01-10.json',
      scenarios: [familyHome, carLoan],
    });
  });

  it('shares one scenario from its menu under a safe file name', async () => {
    const content = createContent({ name: 'a/b' });
    const services = await renderApp(createSeed(familyHome, content));

    await pressControl('Options for a/b');
    await pressControl('Share as a backup file');

    expect(await waitForSharedFile(services)).toEqual({ fileName: 'a b.json', scenarios: [content] });
  });

  it('is disabled without scenarios', async () => {
    await openBackup();

    expect(screen.getByRole('button', { name: 'Save a backup' })).toBeDisabled();
  });

  it.each([
    ["WHERE scenarioId = 'seed-1'", '“Car loan” couldn’t be read, so it was left out.'],
    ['', 'The saved details couldn’t be read, so no backup was made.'],
  ])('reports unreadable scenarios (case %#)', async (whereClause, message) => {
    const { storage } = await openBackup(createSeed(familyHome, carLoan));
    await storage.queryRows(`UPDATE loan SET rateChanges = 'not JSON' ${whereClause}`);

    await pressControl('Save a backup');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('shows a toast when the file cannot be written', async () => {
    const { files } = await openBackup(createSeed(familyHome));
    files.shareTextFile.mockRejectedValue(new Error('Injected write failure'));

    await pressControl('Save a backup');

    expect(await screen.findByText(/^Couldn’t save the backup/)).toBeOnTheScreen();
  });
});

describe('importing', () => {
  it('adds the version 1 fixture, whose scenarios then run', async () => {
    await chooseFile(createPickedFile(JSON.stringify(fixture)));

    await pressControl('Add 3 scenarios');
    expect(await screen.findByText('3 scenarios added')).toBeOnTheScreen();
    await openScenario('Family home');
    await pressControl('Run');

    expect(await screen.findAllByText(/\$49,425/)).not.toHaveLength(0);
  });

  it('adds only the ticked scenarios', async () => {
    const services = await previewScenarios([familyHome, carLoan]);

    await pressControl('Family home', 'checkbox');
    await pressControl('Add 1 scenario');

    expect(await readStoredNames(services)).toEqual(['Car loan']);
  });

  it('keeps a saved scenario that has the same name', async () => {
    const { storage } = await previewScenarios(
      [createContent({ loan: { balance: 1 } })],
      createSeed(familyHome),
    );
    expect(screen.getByText(/You already have one with this name/)).toBeOnTheScreen();

    await pressControl('Add 1 scenario');

    const rows = await storage.queryRows('SELECT balance FROM loan ORDER BY balance');
    expect(rows).toEqual([{ balance: 1 }, { balance: 520000 }]);
  });

  it('adds once on a double tap', async () => {
    const services = await previewScenarios([carLoan]);
    const addButton = screen.getByRole('button', { name: 'Add 1 scenario' });

    await act(async () => {
      fireEvent.press(addButton);
      fireEvent.press(addButton);
    });
    await screen.findByText('1 scenario added');

    expect(await readStoredNames(services)).toEqual(['Car loan']);
  });

  it('adds nothing and keeps the preview when a statement fails', async () => {
    const services = await previewScenarios([familyHome, carLoan]);
    failStatements(services, 'INSERT INTO taxProfile');

    await pressControl('Add 2 scenarios');

    expect(screen.getByText('Couldn’t add the scenarios. Nothing was changed.')).toBeOnTheScreen();
    expect(getCheckbox('Car loan')).toBeChecked();
    expect(await readStoredNames(services)).toEqual([]);
  });

  it('is silent when the picker is cancelled', async () => {
    await openBackup();

    await pressControl('Choose a file');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });

  it('renders only the visible rows of 5,000', async () => {
    await previewScenarios(Array(5000).fill(carLoan), { isPremium: true });

    expect(screen.getByRole('button', { name: 'Add 5,000 scenarios' })).toBeEnabled();
    expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
  });
});

describe('the free plan’s limit', () => {
  it('allows only as many ticks as there is room for', async () => {
    await previewScenarios([familyHome, carLoan], createSeed(holidayFlat, holidayFlat));

    expect(screen.getByText('The free plan has room for 1 more.')).toBeOnTheScreen();
    expect(getCheckbox('Family home')).toBeChecked();
    expect(getCheckbox('Car loan')).toBeDisabled();
  });

  it('returns from a purchase to the preview with every scenario ticked', async () => {
    await previewScenarios([familyHome, carLoan], createSeed(holidayFlat, holidayFlat, holidayFlat));
    expect(screen.getByRole('button', { name: 'Add scenarios' })).toBeDisabled();

    await pressControl('See Premium');
    await pressControl('Buy for $29.99 a year');

    expect(screen.getByRole('button', { name: 'Add 2 scenarios' })).toBeEnabled();
  });
});

describe('a refused file', () => {
  const validText = createBackupText([familyHome]);

  it.each([
    ['This file is cut short or damaged', createPickedFile(validText.slice(0, -40))],
    ['This file is from another app', createPickedFile('{"accounts":[]}')],
    [
      'This backup is from a newer Sparepath',
      createPickedFile(createBackupText([familyHome], { version: 2 })),
    ],
    ['It is 25 MB, and a backup can be up to 20 MB.', { ...createPickedFile(validText), sizeBytes: 25e6 }],
    [
      'It has 5,001, and a backup can have up to 5,000.',
      createPickedFile(createBackupText(Array(5001).fill({}))),
    ],
    [
      'Enter a rate from 0% to 30%',
      createPickedFile(createBackupText([familyHome, createContent({ loan: { annualRatePct: 45 } })])),
    ],
  ])('shows "%s" and changes nothing', async (message, file) => {
    const services = await chooseFile(file, createSeed(carLoan));

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await readStoredNames(services)).toEqual(['Car loan']);
  });

  it('can be replaced by another file', async () => {
    const { device } = await chooseFile(createPickedFile(''));
    device.pickedFile = createPickedFile(validText);

    await pressControl('Choose another file');

    expect(await screen.findByText('1 scenario found')).toBeOnTheScreen();
  });
});
