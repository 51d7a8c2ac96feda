export const backupText = {
  title: 'Back up or import',
  scenarioCount: (count: string, isSingular: boolean) => `${count} ${isSingular ? 'scenario' : 'scenarios'}`,
  save: {
    title: 'Back up',
    body: (scenarios: string) => `Save ${scenarios} as a file, to keep or to move to another phone.`,
    emptyBody: 'Once you have a scenario, you can save it as a file here.',
    action: 'Save a backup',
    fileName: (date: string) => `Sparepath backup ${date}`,
    partName: (baseName: string, number: number, count: number) => `${baseName} part ${number} of ${count}`,
    severalFiles: (count: number) => `This backup needs ${count} files. Save each one.`,
    omitted: (firstName: string, otherCount: number) =>
      otherCount === 0
        ? `“${firstName}” couldn’t be read, so it was left out.`
        : `“${firstName}” and ${otherCount} more couldn’t be read, so they were left out.`,
    nothingReadable: 'The saved details couldn’t be read, so no backup was made.',
    failed: 'Couldn’t save the backup. Check your phone’s free storage and try again.',
  },
  import: {
    title: 'Import',
    body: 'Pick scenarios to add from a backup file. Nothing is overwritten.',
    action: 'Choose a file',
    anotherAction: 'Choose another file',
    pickFailed: 'Couldn’t open your files. Please try again.',
    nothingImported: (fileName: string) => `Nothing was imported from ${fileName}`,
  },
  contentsNote: {
    title: 'Keep backups private',
    body: 'Anyone with the file can read the figures you entered. It holds no results, settings or subscription.',
  },
  preview: {
    found: (scenarios: string) => `${scenarios} found`,
    source: (fileName: string, date: string | null) => (date ? `${fileName}, saved ${date}` : fileName),
    selected: (count: string) => `${count} selected`,
    selectAll: 'Select all',
    selectFirst: (count: number) => `Select the first ${count}`,
    clear: 'Clear',
    summary: (region: string, balance: string, rate: string) => `${region} · ${balance} at ${rate}`,
    sameName: 'You already have one with this name',
    limit: (remainingCount: number) =>
      remainingCount === 0
        ? 'The free plan has no room left.'
        : `The free plan has room for ${remainingCount} more.`,
    seePremium: 'See Premium',
    add: (scenarios: string) => `Add ${scenarios}`,
    addNone: 'Add scenarios',
    added: (scenarios: string) => `${scenarios} added`,
    failed: 'Couldn’t add the scenarios. Nothing was changed.',
  },
};
