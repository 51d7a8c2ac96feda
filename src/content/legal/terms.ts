import { disclaimerText } from '../../locales/en/disclaimer';
import type { LegalDocument } from '../types';

export const termsOfUse: LegalDocument = {
  title: 'Terms of use',
  headline: 'What you agree to',
  updatedDate: '2027-01-10',
  introduction:
    'These terms apply when you use Sparepath. “We” means the developer named on the app’s listing in the App Store or Google Play. If you don’t agree with them, please don’t use the app.',
  sections: [
    {
      heading: 'Education, not advice',
      paragraphs: [
        disclaimerText.full,
        'Nothing in the app, its articles or its reports is an offer or an endorsement of any product or strategy. Simulations and past returns are not forecasts. Investments can lose value, and the decisions you make are your own.',
      ],
    },
    {
      heading: 'Using the app',
      paragraphs: [
        'You may use Sparepath on devices you own or control, under these terms and the rules of the store you got it from. You may keep and share the reports you export. You may not resell the app, use it unlawfully, or present its results as professional advice.',
      ],
    },
    {
      heading: 'Premium subscriptions',
      paragraphs: [
        'The core calculator is free. Premium is an optional monthly or yearly subscription, sold by the App Store or Google Play at the price shown before you buy.',
      ],
      points: [
        'Your store account is charged when you confirm the purchase.',
        'The subscription renews automatically, for the same period, until you cancel. The store tells you of any price change as its rules require.',
        'Cancel in your store account’s subscription settings, at least 24 hours before the period ends. Premium continues until then.',
        'Deleting the app or its data does not cancel a subscription.',
        'Refunds are handled by the store, under its policy and your local law.',
        'Restore purchases brings Premium to another device that uses the same store account. It does not carry between Apple and Google.',
      ],
    },
    {
      heading: 'When Premium ends',
      paragraphs: [
        'Premium features lock, and nothing is deleted: every saved scenario still opens and can be edited. The app confirms your subscription with the store. If it cannot do so for seven days, it uses the free plan until it can.',
      ],
    },
    {
      heading: 'Your data',
      paragraphs: [
        'Your scenarios belong to you and are stored on your device. We hold no copy, so we cannot recover them if the device is lost or the app is deleted. You can save a backup file from Settings.',
      ],
    },
    {
      heading: 'Accuracy and liability',
      paragraphs: [
        'The app is provided as it is. Its tax rules, articles and data may be incomplete, out of date or wrong, and your lender’s figures may differ. We are not responsible for the outside websites it links to.',
        'As far as the law allows, we give no warranty and are not liable for losses that come from relying on the app or from losing data. Nothing here limits consumer rights, or any liability, that the law where you live does not allow to be excluded.',
      ],
    },
    {
      heading: 'Changes and contact',
      paragraphs: [
        'Features and these terms may change with an update to the app. The date above shows the latest change. To reach us, use the support contact on the store listing.',
      ],
    },
  ],
};
