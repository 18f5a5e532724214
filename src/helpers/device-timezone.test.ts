import { execFileSync } from 'node:child_process';

// A process reads TZ once, so each zone needs a process of its own.
const SCRIPT = `
  const { getDay } = require('./src/helpers/almanac');
  const { formatDate, formatTime } = require('./src/helpers/format');
  const site = { lat: 48, lon: 11, timezone: 'Europe/Berlin', clockFormat: '24' };
  const [riseMs] = getDay(site, '2027-06-21').sun.riseTimesMs;
  console.log(formatDate('2027-06-21'), formatTime(riseMs, site));
`;

describe('the device time zone', () => {
  it.each(['Pacific/Pago_Pago', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
    'changes no result when it is %s',
    (deviceTimezone) => {
      const output = execFileSync(
        process.execPath,
        ['--require', 'tsx/cjs', '--eval', SCRIPT],
        {
          env: { ...process.env, TZ: deviceTimezone },
          encoding: 'utf8',
        },
      );

      expect(output.trim()).toBe('Mon 21 Jun 2027 05:16');
    },
  );
});
