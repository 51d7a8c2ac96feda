import type { AndroidConfig } from 'expo/config-plugins';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

/** The permissions that the app may request, each with its reason. None of them shows a prompt. */
export const ALLOWED_PERMISSIONS: Record<string, string> = {
  'android.permission.ACCESS_NETWORK_STATE': 'netinfo reports whether the device is offline',
  'android.permission.INTERNET': 'a development build loads its bundle over the network',
  'android.permission.VIBRATE': 'expo-haptics',
  'com.android.vending.BILLING': 'subscriptions through Google Play',
};

/** Merges as Gradle does: the union of all manifests, less what the app marks `tools:node="remove"`. */
export function mergePermissions(
  appManifest: AndroidManifest,
  libraryManifests: AndroidManifest[],
): string[] {
  const blockedNames = listPermissionAttributes(appManifest)
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map((attributes) => attributes['android:name']);
  const declaredNames = [appManifest, ...libraryManifests]
    .flatMap(listPermissionAttributes)
    .map((attributes) => attributes['android:name']);
  return [...new Set(declaredNames)].filter((name) => !blockedNames.includes(name)).sort();
}

export function findPermissionProblems(permissions: string[]): string[] {
  const allowedNames = Object.keys(ALLOWED_PERMISSIONS);
  return [
    ...permissions
      .filter((name) => !allowedNames.includes(name))
      .map((name) => `${name} is requested: add it to android.blockedPermissions or ALLOWED_PERMISSIONS`),
    ...allowedNames
      .filter((name) => !permissions.includes(name))
      .map((name) => `${name} is in ALLOWED_PERMISSIONS but is not requested`),
  ];
}

function listPermissionAttributes({ manifest }: AndroidManifest) {
  const elements = [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
  return elements.map((element) => element.$);
}
