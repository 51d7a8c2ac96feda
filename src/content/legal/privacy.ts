import type { LegalDocument } from '../types';

export const privacyPolicy: LegalDocument = {
  title: 'Privacy policy',
  headline: 'Your figures stay with you',
  updatedDate: '2027-01-10',
  introduction:
    'Sparepath has no account, no analytics, no advertising and no server. It does every calculation on your device, and sends us nothing you enter. “We” means the developer named on the app’s store listing.',
  sections: [
    {
      heading: 'What is stored on your device',
      paragraphs: [
        'The app keeps the following in its own private storage. It relies on your device’s passcode and encryption, and adds none of its own.',
      ],
      points: [
        'Your scenarios, their results and any unfinished draft.',
        'Your settings, and when you accepted the disclaimer.',
        'Whether you have Premium, and when that was last checked.',
      ],
    },
    {
      heading: 'What the app reads',
      paragraphs: [
        'It reads your device’s country, currency and number format to choose defaults, and checks whether you are online. It does not use your location, contacts, camera or advertising identifier. It opens a file only when you pick one to import. Inflation suggestions and market history come from data inside the app.',
      ],
    },
    {
      heading: 'Purchases',
      paragraphs: [
        'Apple or Google handles payment, under its own privacy policy. The app asks the store for prices and for the state of your subscription, and never sees your payment details. The store gives developers sales and order records, and may share crash reports and usage statistics if your device settings allow it.',
      ],
    },
    {
      heading: 'Files you export',
      paragraphs: [
        'Reports, spreadsheets and backups contain the figures you entered, and are not encrypted. They go only where you send them, and the app or person that receives them decides what happens next. A temporary copy may stay in Sparepath’s cache until you or the system clears it.',
      ],
    },
    {
      heading: 'Device backups',
      paragraphs: [
        'On Android, Sparepath is left out of Google’s cloud backup. On iPhone and iPad, its database is included in your own iCloud or computer backup, if you make one. We cannot see those backups.',
      ],
    },
    {
      heading: 'Links to other sites',
      paragraphs: [
        'Links, such as those to government education sites in Learn, open in a browser. Nothing from your scenarios is sent with them. The site sees an ordinary visit, and its own privacy policy applies.',
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        '“Delete all data” in Settings erases your scenarios, results, settings and cached exports. Deleting the app does the same. Neither removes files you have already shared or earlier device backups, and neither cancels a subscription.',
      ],
    },
    {
      heading: 'Changes and contact',
      paragraphs: [
        'If the app’s handling of data changes, this policy will change in the same update. For questions, use the support contact on the store listing. If you write to us, we receive what you choose to send.',
      ],
    },
  ],
};
