import { screen } from '@testing-library/react-native';

import { compoundingArticle } from '../../src/content/articles/compounding';
import { deviceLocale } from '../deviceLocale';
import { pressControl, renderApp, selectTab } from '../renderApp';

async function openLearn(settings = {}) {
  const services = await renderApp({ settings });
  await selectTab('Learn');
  return services;
}

const getCompoundingExample = () => compoundingArticle.sections.find((section) => section.example).example;

afterEach(() => jest.restoreAllMocks());

describe('an article', () => {
  it('shows figures from the engine', async () => {
    await openLearn();

    await pressControl('Compounding');

    expect(await screen.findByText('7.23%')).toBeOnTheScreen();
  });

  it('does not run its example until it opens', async () => {
    const calculateSpy = jest.spyOn(getCompoundingExample(), 'calculate');
    await openLearn();
    expect(calculateSpy).not.toHaveBeenCalled();

    await pressControl('Compounding');

    expect(calculateSpy).toHaveBeenCalledTimes(1);
  });

  it('carries the disclaimer with its figures', async () => {
    await openLearn();

    await pressControl('Inflation');

    expect(screen.getByText(/^Hypothetical, not advice/)).toBeOnTheScreen();
  });

  it('uses the currency of the default region', async () => {
    await openLearn({ defaultRegion: 'UK' });

    await pressControl('Loans and repayments');

    // The annuity payment on 400,000 at 6% over 300 months is 2,577.21.
    expect(await screen.findByText('£2,577')).toBeOnTheScreen();
  });

  it('uses the currency of the device in the generic region', async () => {
    deviceLocale.currencyCode = 'EUR';
    await openLearn({ defaultRegion: 'NONE' });

    await pressControl('Loans and repayments');

    expect(await screen.findByText('€2,577')).toBeOnTheScreen();
  });

  it('shows the chart of a simulation once it finishes', async () => {
    await openLearn();

    await pressControl('Monte Carlo');

    expect(
      await screen.findByRole('img', { name: /Middle outcome: −\$400,000 at the start/ }),
    ).toBeOnTheScreen();
  });

  it('can retry an example that failed', async () => {
    jest.spyOn(getCompoundingExample(), 'calculate').mockRejectedValueOnce(new Error('Injected failure'));
    await openLearn();
    await pressControl('Compounding');

    await pressControl('Try again');

    expect(await screen.findByText('7.23%')).toBeOnTheScreen();
  });

  it('returns to the list from the next article', async () => {
    await openLearn();
    await pressControl(/^Start here/);
    await pressControl('Loans and repayments');
    expect(
      screen.getByRole('heading', { name: 'Why the balance falls so slowly at first' }),
    ).toBeOnTheScreen();

    await pressControl('Back');

    expect(screen.getByRole('button', { name: /^Start here/ })).toBeOnTheScreen();
  });
});

describe('the region pages', () => {
  it('list the default region first, and only once', async () => {
    await openLearn({ defaultRegion: 'SG' });

    const rows = screen.getAllByRole('button', { name: /^(Australia|Singapore)$/ });

    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual(['Singapore', 'Australia']);
  });

  it.each([
    ['the tax year', 'Tax year: 2026-27'],
    ['the note on simplified rules', 'These rules are simplified'],
    ['the bands in the currency of that region', '£12,571 to £50,270'],
    ['the omissions', /^Leaves out the yearly tax-free allowances/],
  ])('show %s', async (_subject, expectedText) => {
    await openLearn();

    await pressControl('United Kingdom');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('open the education site', async () => {
    const services = await openLearn();
    await pressControl('Australia');

    await pressControl('Moneysmart');

    expect(services.openExternalUrl).toHaveBeenCalledWith('https://moneysmart.gov.au/');
  });

  it('show a toast when the browser fails to open', async () => {
    const services = await openLearn();
    services.openExternalUrl.mockRejectedValue(new Error('Injected failure'));
    await pressControl('Australia');

    await pressControl('Moneysmart');

    expect(screen.getByText('Couldn’t open the browser. Try again.')).toBeOnTheScreen();
  });
});
