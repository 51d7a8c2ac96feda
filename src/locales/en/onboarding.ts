export const onboardingText = {
  step: (stepNumber: number, stepCount: number) => `Step ${stepNumber} of ${stepCount}`,
  tagline: 'Pay down debt,\nor invest?',
  introduction: 'Sparepath shows both paths for your spare cash, side by side, using your own numbers.',
  acknowledgement: 'I understand',
  continue: 'Continue',
  regionTitle: 'Where do you pay tax?',
  regionIntroduction: 'This sets the currency and simplified tax rules. You can change them in any scenario.',
  finish: 'Get started',
};
