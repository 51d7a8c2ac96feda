import { ALLOWED_PERMISSIONS, findPermissionProblems, mergePermissions } from './permissions';

const ALLOWED_NAMES = Object.keys(ALLOWED_PERMISSIONS);
const createManifest = (name, attributes = {}) => ({
  manifest: { 'uses-permission': [{ $: { 'android:name': name, ...attributes } }] },
});

test("merges a library's permissions into the app's", () => {
  expect(mergePermissions(createManifest('VIBRATE'), [createManifest('CAMERA')])).toEqual([
    'CAMERA',
    'VIBRATE',
  ]);
});

test("removes a library's permission that the app blocks", () => {
  const appManifest = createManifest('CAMERA', { 'tools:node': 'remove' });
  expect(mergePermissions(appManifest, [createManifest('CAMERA')])).toEqual([]);
});

test('reports a permission that is not allowed', () => {
  expect(findPermissionProblems([...ALLOWED_NAMES, 'CAMERA'])).toEqual([expect.stringContaining('CAMERA')]);
});

test('reports an allowed permission that is not requested', () => {
  expect(findPermissionProblems(ALLOWED_NAMES.slice(1))).toEqual([expect.stringContaining(ALLOWED_NAMES[0])]);
});
