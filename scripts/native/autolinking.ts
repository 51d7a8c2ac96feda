import { z } from 'zod';

import { runExpoCommand } from '../expoCli';

const appleResolutionSchema = z.object({
  modules: z.array(z.object({ modules: z.array(z.object({ class: z.string() })) })),
});
const androidProjectSchema = z.object({
  sourceDir: z.string(),
  modules: z.array(z.object({ classifier: z.string() })),
});
const androidResolutionSchema = z.object({
  modules: z.array(z.object({ projects: z.array(androidProjectSchema).default([]) })),
});
const reactNativeConfigSchema = z.object({
  reactNativePath: z.string(),
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: z.object({ sourceDir: z.string() }).nullish() }) }),
  ),
});

function runAutolinking(subcommand: string, platform: 'apple' | 'android'): unknown {
  return JSON.parse(
    runExpoCommand('expo-modules-autolinking', [subcommand, '--platform', platform, '--json']),
  );
}

function resolveAndroidProjects() {
  const { modules } = androidResolutionSchema.parse(runAutolinking('resolve', 'android'));
  return modules.flatMap((module) => module.projects);
}

/** Returns the Swift and Kotlin class names of the Expo modules that autolinking registers. */
export function listLinkedModuleClasses(): string[] {
  const applePackages = appleResolutionSchema.parse(runAutolinking('resolve', 'apple')).modules;
  return [
    ...applePackages.flatMap(({ modules }) => modules.map((module) => module.class)),
    ...resolveAndroidProjects().flatMap(({ modules }) => modules.map((module) => module.classifier)),
  ];
}

/** Returns the Gradle project directories of React Native and of every linked library. */
export function listAndroidLibraryDirectories(): string[] {
  const config = reactNativeConfigSchema.parse(runAutolinking('react-native-config', 'android'));
  return [
    `${config.reactNativePath}/ReactAndroid`,
    ...resolveAndroidProjects().map((project) => project.sourceDir),
    ...Object.values(config.dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ];
}
