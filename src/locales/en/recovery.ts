export const recoveryText = {
  unreadable: {
    title: 'Your saved data couldn’t be opened',
    body: 'Nothing has been deleted. Check that your phone has free storage, then try again.',
  },
  newerVersion: {
    title: 'Update Sparepath to continue',
    body: 'Your data was saved by a newer version of the app. Nothing has been changed or deleted.',
  },
  erase: 'Erase data and start again',
  eraseTitle: 'Erase all saved data?',
  eraseMessage: 'Every scenario and setting on this phone will be lost. This can’t be undone.',
  eraseConfirm: 'Erase everything',
  eraseFailed: 'The data couldn’t be erased. Restart your phone and try again.',
  renderError: {
    title: 'Something went wrong',
    body: 'That screen couldn’t be shown. Your saved scenarios are safe.',
    action: 'Go back',
  },
};
