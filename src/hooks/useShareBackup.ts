export function useShareBackup() {
  return { shareBackup: async (_scenarioIds: string[]) => undefined, isSharing: false };
}
