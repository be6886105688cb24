import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`, and only the real one changes what `Date` does.
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Changes the local time zone of the process. Without an argument, restores the initial one. */
export function setTimeZone(timeZone = initialTimeZone): void {
  environment.TZ = timeZone;
}
