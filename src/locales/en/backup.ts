export const backupText = { title: 'Back up or import' };
