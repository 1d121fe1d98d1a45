const { testEnvironment } = require('jest-expo/ios/jest-preset');

const PresetEnvironment = require(testEnvironment);

/**
 * Gives a test file `setTimeZone(name)`. Inside Jest `process.env` is a copy, so setting `TZ` there
 * moves no clock. A file opts in with a `@jest-environment` comment that names this one.
 */
module.exports = class ZoneEnvironment extends PresetEnvironment {
  original = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    if (this.original === undefined) delete process.env.TZ;
    else process.env.TZ = this.original;
    await super.teardown();
  }
};
