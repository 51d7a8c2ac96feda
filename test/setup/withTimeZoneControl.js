/** Adds a global `setProcessTimeZone`. A test cannot set TZ itself, because its `process.env` is a copy. */
export function withTimeZoneControl(BaseEnvironment) {
  return class extends BaseEnvironment {
    async setup() {
      await super.setup();
      const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
      this.global.setProcessTimeZone = (timeZone = originalTimeZone) => {
        process.env.TZ = timeZone;
      };
    }
  };
}
