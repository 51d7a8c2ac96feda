import { pressControl } from './preview';

export async function openBackupScreen(page) {
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Back up or import');
}

/** Presses `buttonName` and answers the file picker with `file`: a path, or Playwright's file payload. */
export async function chooseFile(page, file, buttonName = 'Choose a file') {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressControl(page, buttonName);
  await (await chooserPromise).setFiles(file);
}
