import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { deviceLocale } from '../deviceLocale';
import { createContent, familyHome } from '../fixtures/scenarios';
import { flushTasks, openScenario, pressControl, renderApp } from '../renderApp';
import { failStatements } from '../testServices';

const CSV = 'CSV spreadsheet';
const PDF = 'PDF report';
const staleScenario = { content: familyHome, editedContent: createContent({ loan: { balance: 400000 } }) };

async function openExportMenu(scenario = { content: familyHome }, seed = { isPremium: true }) {
  const services = await renderApp({ scenarios: [scenario], ...seed });
  await openScenario(scenario.content.name);
  await pressControl('Export');
  return services;
}

async function waitForSharedFile(shareFile) {
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Export' });
  return shareFile.mock.lastCall[0];
}

describe('on the free plan', () => {
  it.each([
    [CSV, 'Exporting a spreadsheet is part of Premium.'],
    [PDF, 'The printable report is part of Premium.'],
  ])('%s opens the Paywall and shares nothing', async (title, introduction) => {
    const { files } = await openExportMenu({ content: familyHome }, { isPremium: false });
    await pressControl(`${title}, Premium`);
    expect(await screen.findByText(introduction)).toBeOnTheScreen();
    expect([...files.shareTextFile.mock.calls, ...files.sharePdf.mock.calls]).toEqual([]);
  });
});

describe('the CSV export', () => {
  it('shares the figures under a safe file name', async () => {
    const { files } = await openExportMenu({ content: createContent({ name: 'a/b, "c"' }) });
    await pressControl(CSV);
    expect(await waitForSharedFile(files.shareTextFile)).toEqual({
      fileName: 'a b, c.csv',
      mimeType: 'text/csv',
      text: expect.stringContaining('Invest first,300,2051-12,'),
    });
  });

  it('follows a device with a decimal comma', async () => {
    Object.assign(deviceLocale, { decimalSeparator: ',', digitGroupingSeparator: '.' });
    const { files } = await openExportMenu();
    await pressControl(CSV);
    expect((await waitForSharedFile(files.shareTextFile)).text).toContain(';2556,67;');
  });

  it('acts once on a double tap', async () => {
    const { files } = await openExportMenu();
    const row = await screen.findByRole('button', { name: CSV });
    act(() => {
      fireEvent.press(row);
      fireEvent.press(row);
    });
    await waitForSharedFile(files.shareTextFile);
    await flushTasks();
    expect(files.shareTextFile).toHaveBeenCalledTimes(1);
  });
});

describe('the PDF report', () => {
  it('shares the report with its uncertainty range', async () => {
    const { files } = await openExportMenu({ content: familyHome, simulationCount: 500 });
    await pressControl(PDF);
    expect(await waitForSharedFile(files.sharePdf)).toMatchObject({
      fileName: 'Family home.pdf',
      html: expect.stringContaining('of 500 simulations'),
    });
  });

  it('replaces the button with an indicator until sharing ends', async () => {
    const { files } = await openExportMenu();
    files.sharePdf.mockReturnValue(new Promise(() => {}));
    await pressControl(PDF);
    expect(await screen.findByLabelText('Preparing the export')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
    await waitFor(() => expect(files.sharePdf).toHaveBeenCalled());
  });
});

describe('a failed write', () => {
  it.each([
    [CSV, 'shareTextFile'],
    [PDF, 'sharePdf'],
  ])('of the %s shows a toast', async (title, methodName) => {
    const { files } = await openExportMenu();
    files[methodName].mockRejectedValue(new Error('No space left on device'));
    await pressControl(title);
    expect(await screen.findByText(/Couldn’t create the file/)).toBeOnTheScreen();
  });
});

describe('a result that is not current', () => {
  it('is not exported when the user declines to re-run', async () => {
    const { files } = await openExportMenu(staleScenario);
    await pressControl(CSV);
    await screen.findByText('Re-run before exporting');
    await pressControl('Close');
    expect(screen.queryByLabelText('Preparing the export')).toBeNull();
    expect(files.shareTextFile).not.toHaveBeenCalled();
  });

  it('is re-run, then exported with the new inputs', async () => {
    const { files } = await openExportMenu(staleScenario);
    await pressControl(CSV);
    await pressControl('Re-run and export');
    expect((await waitForSharedFile(files.shareTextFile)).text).toContain('Loan,Balance,400000,AUD');
  });

  it('is run for the first time, then exported', async () => {
    const { files } = await openExportMenu({ content: familyHome, shouldRun: false });
    await pressControl(PDF);
    await pressControl('Run and export');
    expect((await waitForSharedFile(files.sharePdf)).html).toContain('$49,425');
  });

  it('is not exported when the re-run fails', async () => {
    const services = await openExportMenu(staleScenario);
    await pressControl(CSV);
    failStatements(services, 'runResult');
    await pressControl('Re-run and export');
    await screen.findByText(/Couldn’t save the new results/);
    expect(services.files.shareTextFile).not.toHaveBeenCalled();
  });
});
