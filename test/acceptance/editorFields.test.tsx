import { fireEvent, screen } from '@testing-library/react-native';

import { SwitchRow } from '../../src/components/common/Choices';
import { Field } from '../../src/components/common/Field';
import { HelpButton } from '../../src/components/common/HelpButton';
import { HELP_TOPICS } from '../../src/config/helpTopics';
import {
  chooseOption,
  launchBlankEditor,
  launchEditor,
  openNewScenario,
  pickMonth,
  readStoredContents,
  saveScenario,
  setSwitch,
} from '../editorActions';
import { fullScenario } from '../fixtures/fullScenario';
import { createContent } from '../fixtures/scenarios';
import { enterText, pressControl } from '../renderApp';

describe('help', () => {
  // Australia adds the franked share, and the scenario's rare values open every disclosure row.
  const contentWithEveryField = { ...fullScenario, region: 'AU' };

  it('is offered by every rendered field', async () => {
    await launchEditor(contentWithEveryField);

    const fields = [...screen.UNSAFE_getAllByType(Field), ...screen.UNSAFE_getAllByType(SwitchRow)];
    const fieldsWithoutHelp = fields.filter((field) => field.findAllByType(HelpButton).length === 0);

    expect(fieldsWithoutHelp.map(({ props }) => props.label ?? props.title)).toEqual([]);
  });

  it('covers every topic that is about an input', async () => {
    await launchEditor(contentWithEveryField);

    const topics = screen.UNSAFE_getAllByType(HelpButton).map(({ props }) => props.topic);

    expect(new Set(topics)).toEqual(new Set(HELP_TOPICS.slice(0, HELP_TOPICS.indexOf('breakEven'))));
  });

  it('returns to the form intact', async () => {
    await launchBlankEditor();
    await enterText('Balance', '12345');
    await pressControl('About Interest rate');
    expect(screen.queryByLabelText('Balance')).toBeNull();

    await pressControl('Back');

    expect(screen.getByLabelText('Balance')).toHaveDisplayValue('12,345');
  });
});

describe('rare fields', () => {
  it.each([
    ['NZ', true],
    ['UK', false],
  ])('in %s, show the offset without the disclosure row: %s', async (defaultRegion, isShown) => {
    await launchBlankEditor({ defaultRegion });

    expect(screen.queryByLabelText('Offset account') !== null).toBe(isShown);
  });

  it('start open only in a section that holds a non-default value', async () => {
    await launchEditor(createContent({ investment: { volatilityPct: 20 } }));

    expect(screen.getByLabelText('More investing details')).toBeExpanded();
    expect(screen.getByLabelText('More loan details')).toBeCollapsed();
    expect(screen.getByLabelText('More tax details')).toBeCollapsed();
  });

  it('keep a filled offset in view after a change of region', async () => {
    await launchEditor(createContent({ loan: { offsetBalance: 9000 } }));

    await chooseOption('Region', 'United Kingdom');

    expect(screen.getByLabelText('Offset account')).toHaveDisplayValue('9,000');
  });
});

it('works out the time left from a known repayment', async () => {
  await launchEditor(createContent({ loan: { balance: 300000, annualRatePct: 6, termMonths: 120 } }));
  await pressControl('More loan details');
  await enterText('I know my repayment', '1,933');

  await pressControl('Set time left');

  expect(screen.getByLabelText('Time left, years')).toHaveDisplayValue('25');
  expect(screen.getByText('Time left is set to 25 years.')).toBeOnTheScreen();
});

it('stores a picked start month and currency', async () => {
  const services = await launchEditor();
  await pressControl(/^Start month, /);
  await pickMonth('Mar 2028');
  await chooseOption('Currency', /^EUR/);

  await saveScenario();

  expect(await readStoredContents(services)).toMatchObject([{ startYearMonth: '2028-03', currency: 'EUR' }]);
});

describe('tax', () => {
  it('applies the defaults of a chosen region', async () => {
    await launchEditor(createContent({ tax: { capitalGainsRateOverridePct: 5 } }));

    await chooseOption('Region', 'United Kingdom');

    expect(screen.getByText('Income taxed at 10.75%, gains at 18%')).toBeOnTheScreen();
    expect(screen.getByText('£3,319 a month')).toBeOnTheScreen();
  });

  it('drops the band for a typed rate', async () => {
    await launchEditor();

    await enterText('Marginal rate', '41');

    expect(screen.getByLabelText('Income band, My own rate')).toBeOnTheScreen();
    expect(screen.getByText('Income taxed at 41%, gains at 20.5%')).toBeOnTheScreen();
  });

  it('takes an override of each default', async () => {
    await launchEditor();
    await pressControl('More tax details');

    await enterText('Dividend credit', '12');
    await chooseOption('Capital gains', 'Taxed in full');
    await enterText('Rate on gains', '10');

    expect(screen.getByText('Income taxed at 20%, gains at 10%')).toBeOnTheScreen();
  });

  it('remembers the chosen gains rule for the next scenario', async () => {
    await launchEditor();
    await pressControl(/^Gains above inflation/, 'radio');
    expect(screen.getByText('+$39,874')).toBeOnTheScreen();
    await saveScenario();

    await openNewScenario();

    expect(screen.getByRole('radio', { name: /^Gains above inflation/ })).toBeChecked();
  });

  it('says that tax inside a pension account is left out', async () => {
    await launchEditor();

    await pressControl('Super', 'radio');

    expect(screen.getByText(/Any tax inside this pension account is left out/)).toBeOnTheScreen();
  });
});

describe('strategies', () => {
  it('keep a locked split when the free one is changed', async () => {
    const services = await launchEditor(createContent({ strategies: { hybridSplitsPct: [50, 80] } }));
    expect(screen.getByLabelText('Hybrid 80/20, Premium')).toBeOnTheScreen();
    fireEvent(screen.getByLabelText('Hybrid split'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    await saveScenario();

    expect(await readStoredContents(services)).toMatchObject([{ strategies: { hybridSplitsPct: [60, 80] } }]);
  });

  it('open the Paywall for a second split on the free plan', async () => {
    await launchEditor();

    await pressControl('Add another split');

    expect(await screen.findByText(/^Restore/)).toBeOnTheScreen();
  });

  it('add a second split on premium', async () => {
    await launchEditor(createContent(), { isPremium: true });

    await pressControl('Add another split');

    expect(screen.getByLabelText('Hybrid split 2')).toBeOnTheScreen();
  });

  it('show the net worth in the footer when only one is on', async () => {
    await launchEditor();

    await setSwitch('Hybrid', false);
    await setSwitch('Invest first', false);

    expect(screen.getByText('$1,009,378')).toBeOnTheScreen();
  });
});
